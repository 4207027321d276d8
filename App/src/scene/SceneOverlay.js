import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createScreenRay, projectPosition } from './camera/view';
import { LabelLayer } from './labels/LabelLayer';
import { useLabels, useRestingView } from './labels/useLabels';
import { findLabelAt, resolveTap } from './picking/resolveTap';
import { useSceneGesture } from './useSceneGesture';

const NONE = [];

/** The layer over the Canvas that takes the touches and shows the labels. */
export function SceneOverlay({
  controller,
  model,
  visibleMarkers,
  selectedMarker,
  highlightedMeridianId,
  guideNotes = NONE,
  obstacles = NONE,
  pointSize,
  labelLanguage,
  areNamesHidden,
  pickOrganAlong,
  drawHandlers,
  onPointsPress,
  onOrganPress,
  onBackgroundPress,
}) {
  const { rig, setActiveMarkers } = controller.scene;
  const [pressedKey, setPressedKey] = useState(null);
  const { view: restingView, isAtRest } = useRestingView(rig);

  const labelOptions = useMemo(
    () => ({
      visibleMarkers,
      selectedMarker,
      highlightedMeridianId,
      guideNotes,
      obstacles,
      pointSize,
      labelLanguage,
      areNamesHidden,
    }),
    [
      visibleMarkers,
      selectedMarker,
      highlightedMeridianId,
      guideNotes,
      obstacles,
      pointSize,
      labelLanguage,
      areNamesHidden,
    ],
  );
  const labels = useLabels(restingView, model, labelOptions);
  const tappableLabels = isAtRest ? labels : NONE;

  const pressMarkers = useCallback(
    (markers, screenPoint = projectPosition(rig.getView(), markers[0].position)) => {
      setActiveMarkers(selectedMarker ? [selectedMarker, ...markers] : markers);
      const pointCodes = markers.map(({ code }) => code);
      onPointsPress?.(pointCodes, { x: screenPoint.x, y: screenPoint.y });
    },
    [rig, setActiveMarkers, selectedMarker, onPointsPress],
  );

  function handleTap(screenPoint) {
    const view = rig.getView();
    const { markers, organId } = resolveTap(screenPoint, {
      view,
      bvh: model.bvh,
      markers: visibleMarkers,
      labels: tappableLabels,
      pickOrganAt: () => pickOrganAlong(createScreenRay(view, screenPoint)),
    });
    if (markers) pressMarkers(markers, screenPoint);
    else if (organId) onOrganPress?.(organId);
    else onBackgroundPress?.();
  }

  const gesture = useSceneGesture(controller, model, {
    drawHandlers,
    onTap: handleTap,
    onPressChange: (point) =>
      setPressedKey((point && findLabelAt(tappableLabels, point)?.key) ?? null),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {restingView && (
          <LabelLayer
            labels={labels}
            isAtRest={isAtRest}
            viewport={restingView.viewport}
            rig={rig}
            bvh={model.bvh}
            pressedKey={pressedKey}
            onActivate={(marker) => pressMarkers([marker])}
          />
        )}
      </View>
    </GestureDetector>
  );
}
