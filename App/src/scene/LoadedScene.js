import { useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MeasurementGuide } from './guide/MeasurementGuide';
import { useGuide } from './guide/useGuide';
import { Backdrop } from './meshes/Backdrop';
import { Body } from './meshes/Body';
import { Markers } from './meshes/Markers';
import { MeridianLines } from './meshes/MeridianLines';
import { useHints } from './picking/useHints';
import { SceneCanvas } from './SceneCanvas';
import { SceneOverlay } from './SceneOverlay';
import { useImageCapture } from './useImageCapture';
import { useSelectedMarker } from './useSelectedMarker';

/** The skin fades to this opacity to show a point that it covers from every direction. */
const CONCEALED_POINT_SKIN_OPACITY = 0.4;

function getSkinOpacity(seeThrough, selectedMarker) {
  return Math.min(
    seeThrough?.isEnabled ? seeThrough.skinOpacity / 100 : 1,
    selectedMarker?.isConcealed ? CONCEALED_POINT_SKIN_OPACITY : 1,
  );
}

/** The scene once its model has loaded. AtlasScene documents the props. */
export function LoadedScene({
  controller,
  model,
  viewport,
  meridianIds,
  visiblePointCodes,
  selectedPointCode,
  highlightedMeridianId,
  pointSize = 1,
  isMeasurementVisible,
  seeThrough,
  hintRadiusCm,
  labelObstacles,
  onHintsChange,
  onFirstFrame,
  onError,
  children,
  ...overlayProps
}) {
  const containerRef = useRef(null);
  const canvasStateRef = useRef(null);
  const selectedMarker = useSelectedMarker(controller, model, selectedPointCode);

  const applyViewport = useEffectEvent(() =>
    controller.scene.setViewport(viewport, selectedMarker),
  );
  useLayoutEffect(() => applyViewport(), [viewport]);
  useLayoutEffect(() => {
    controller.scene.setModel(model);
    return () => controller.scene.setModel(null);
  }, [controller, model]);

  const visibleMarkers = useMemo(
    () => [...visiblePointCodes].flatMap((code) => model.markersByCode.get(code)),
    [model, visiblePointCodes],
  );
  const guide = useGuide(controller, isMeasurementVisible ? selectedMarker : null);
  const capturedFrameProps = useImageCapture(controller, canvasStateRef, containerRef);
  useHints(controller.scene.rig, model, hintRadiusCm, onHintsChange);

  const skinOpacity = getSkinOpacity(seeThrough, selectedMarker);
  const emphasisProps = { highlightedMeridianId, isSkinTranslucent: skinOpacity < 1 };
  const markerProps = { model, visibleMarkers, selectedMarker, pointSize };

  return (
    <View ref={containerRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <SceneCanvas
        controller={controller}
        stateRef={canvasStateRef}
        onFirstFrame={onFirstFrame}
        onError={onError}
      >
        <Backdrop />
        <Body model={model} opacity={skinOpacity} />
        <MeridianLines lines={model.lines} meridianIds={meridianIds} {...emphasisProps} />
        <Markers {...markerProps} {...emphasisProps} />
        {guide && <MeasurementGuide guide={guide} />}
        {children}
      </SceneCanvas>
      {capturedFrameProps && (
        <Image fadeDuration={0} style={StyleSheet.absoluteFill} {...capturedFrameProps} />
      )}
      <SceneOverlay
        controller={controller}
        highlightedMeridianId={highlightedMeridianId}
        guideNotes={guide?.notes}
        obstacles={labelObstacles}
        pickOrganAlong={() => null}
        {...markerProps}
        {...overlayProps}
      />
    </View>
  );
}
