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
  onHeightChange,
}) {
  const styles = useStyles();
  const { edges, margin, isCompact, hasViewBar, hasHints, hasDrawingTools } = layout;
  const createLayoutHandler =
    (name) =>
    ({ nativeEvent }) =>
      onHeightChange(name, nativeEvent.layout.height);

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
      <View style={[styles.bottom, { left: margin, right: margin, bottom: margin }]}>
        <View style={styles.row}>
          <View
            testID="viewer-messages"
            style={styles.messages}
            onLayout={createLayoutHandler('messages')}
          >
            <ReferenceBanner />
            {callout}
            {!(isCompact && hasDrawingTools) && <StatusPills panels={panels} />}
          </View>
          {!isCompact && <CameraViews isCompact={!hasViewBar} />}
        </View>
        <View
          style={[styles.tools, (hasDrawingTools || hasHints) && styles.toolsGap]}
          onLayout={createLayoutHandler('tools')}
        >
          {hasDrawingTools && <DrawingToolbar onSave={() => onOpenDialog('saveAnnotation')} />}
          {hasHints && (
            <HintStrip hintStore={hintStore} gutter={margin} onSelectPoint={panels.flyToPoint} />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  tools: { pointerEvents: 'box-none' },
  toolsGap: { paddingTop: spacing.sm },
  bottom: { position: 'absolute', pointerEvents: 'box-none' },
  messages: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
}));
