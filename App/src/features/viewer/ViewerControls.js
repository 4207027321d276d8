import { View } from 'react-native';
import { createStyles } from '../../theme';
import { DrawingToolbar } from '../drawing';
import { ReferenceBanner } from '../see-through';
import { CameraViews } from './CameraViews';
import { HintStrip } from './HintStrip';
import { StatusPills } from './StatusPills';
import { TopControls } from './TopControls';

/** Everything that floats over the part of the viewport that the panels leave free. */
export function ViewerControls({
  layout,
  panels,
  hintStore,
  callout,
  onOpenDialog,
  onBottomHeightChange,
}) {
  const styles = useStyles();
  const { edges, margin, isCompact, hasViewBar, hasHints, hasDrawingTools } = layout;

  return (
    <View style={[styles.frame, edges, { padding: margin }]}>
      <TopControls
        isCompact={isCompact}
        isLayersOpen={panels.toolPanel === 'layers'}
        onOpenLayers={() => panels.openTool('layers')}
        onOpenSearch={() => onOpenDialog('search')}
        onOpenPresets={() => onOpenDialog('presets')}
        onPressDraw={panels.toggleDrawing}
        onPressSeeThrough={panels.toggleSeeThrough}
      />
      <View
        style={[styles.bottom, { left: margin, right: margin, bottom: margin }]}
        onLayout={({ nativeEvent }) => onBottomHeightChange(nativeEvent.layout.height)}
      >
        <View style={styles.row}>
          <View style={styles.messages}>
            <ReferenceBanner />
            {callout}
            {!(isCompact && hasDrawingTools) && <StatusPills panels={panels} />}
          </View>
          {!isCompact && <CameraViews isCompact={!hasViewBar} />}
        </View>
        {hasDrawingTools && <DrawingToolbar onSave={() => onOpenDialog('saveAnnotation')} />}
        {hasHints && (
          <HintStrip hintStore={hintStore} gutter={margin} onSelectPoint={panels.flyToPoint} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  bottom: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  messages: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
}));
