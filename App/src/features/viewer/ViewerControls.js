import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStyles } from '../../theme';
import { DrawingToolbar } from '../drawing';
import { ReferenceBanner } from '../see-through';
import { CameraViews } from './CameraViews';
import { HintStrip } from './HintStrip';
import { StatusPills } from './StatusPills';
import { TopControls } from './TopControls';

/** Everything that floats over the part of the viewport that the panels leave free. */
export function ViewerControls({ layout, panels, hintStore, callout, onOpenDialog }) {
  const styles = useStyles();
  const isDrawing = useSelector((state) => state.drawing.isActive);
  const { edges, margin, isCompact, hasViewBar, hasHints } = layout;

  return (
    <View style={[styles.frame, edges, { padding: margin }]}>
      <TopControls
        isCompact={isCompact}
        isLayersOpen={panels.toolPanel === 'layers'}
        onOpenLayers={() => panels.openTool('layers')}
        onOpenSearch={() => onOpenDialog('search')}
        onOpenPresets={() => onOpenDialog('presets')}
        onPressSeeThrough={panels.toggleSeeThrough}
      />
      <View style={[styles.bottom, { left: margin, right: margin, bottom: margin }]}>
        <ReferenceBanner />
        {callout}
        <View style={styles.row}>
          <StatusPills panels={panels} />
          {!isCompact && <CameraViews isCompact={!hasViewBar} />}
        </View>
        {isDrawing && <DrawingToolbar onSave={() => onOpenDialog('saveAnnotation')} />}
        {hasHints && <HintStrip hintStore={hintStore} onSelectPoint={panels.flyToPoint} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  bottom: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
}));
