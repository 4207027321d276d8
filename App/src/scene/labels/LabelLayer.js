import { useLayoutEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { projectPosition } from '../camera/view';
import { LabelGroup } from './LabelGroup';
import { isSelectionVisible } from './layoutLabels';

/** Moves the selected point's label with its marker between layouts, outside React's renders. */
function SelectedLabel({ label, rig, bvh, ...groupProps }) {
  const [translation] = useState(() => new Animated.ValueXY());
  const [opacity] = useState(() => new Animated.Value(1));

  useLayoutEffect(() => {
    function followMarker() {
      const view = rig.getView();
      const { x, y } = projectPosition(view, label.marker.position);
      translation.setValue({ x: x - label.anchor.x, y: y - label.anchor.y });
      opacity.setValue(isSelectionVisible(view, bvh, label.marker) ? 1 : 0);
    }
    followMarker();
    return rig.changed.subscribe(followMarker);
  }, [label, rig, bvh, translation, opacity]);

  return (
    <Animated.View
      style={[styles.layer, { opacity, transform: translation.getTranslateTransform() }]}
    >
      <LabelGroup labels={[label]} {...groupProps} />
    </Animated.View>
  );
}

/**
 * The labels over the scene. While the camera moves, all but the selected one are hidden. They
 * stay mounted, because the drag may have started on one of them.
 */
export function LabelLayer({ labels, isAtRest, rig, bvh, ...groupProps }) {
  const selectedLabel = labels.find(({ kind }) => kind === 'selected');
  return (
    <>
      <View
        testID="scene-labels"
        aria-hidden={!isAtRest}
        style={[styles.layer, !isAtRest && styles.hidden]}
      >
        <LabelGroup labels={labels.filter((label) => label !== selectedLabel)} {...groupProps} />
      </View>
      {selectedLabel && <SelectedLabel label={selectedLabel} rig={rig} bvh={bvh} {...groupProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
});
