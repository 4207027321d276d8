import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AnatomyLayer, pickOrgan, useAnatomy } from './anatomy';
import { MeasurementGuide } from './guide/MeasurementGuide';
import { useGuide } from './guide/useGuide';
import { Backdrop } from './meshes/Backdrop';
import { Body } from './meshes/Body';
import { Markers } from './meshes/Markers';
import { MeridianLines } from './meshes/MeridianLines';
import { useHints } from './picking/useHints';
import { SceneCanvas } from './SceneCanvas';
import { SceneOverlay } from './SceneOverlay';
import { OrganLoading } from './SceneStatus';
import { useImageCapture } from './useImageCapture';
import { useSelectedMarker } from './useSelectedMarker';

/** The skin fades to this opacity to show a point that it covers from every direction. */
const CONCEALED_POINT_SKIN_OPACITY = 0.4;

const OPAQUE_SKIN = { isEnabled: false };

function getSkinOpacity(seeThrough, selectedMarker) {
  return Math.min(
    seeThrough.isEnabled ? seeThrough.skinOpacity / 100 : 1,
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
  seeThrough = OPAQUE_SKIN,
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
  const { anatomy, error: anatomyError } = useAnatomy({
    isEnabled: seeThrough.isEnabled,
    detailLevel: model.detailLevel,
  });
  useEffect(() => {
    if (anatomyError) onError(anatomyError);
  }, [anatomyError, onError]);

  const isAnatomyVisible = Boolean(anatomy) && seeThrough.isEnabled && skinOpacity < 1;
  const emphasisProps = { highlightedMeridianId, isSkinTranslucent: skinOpacity < 1 };
  const markerProps = { model, visibleMarkers, selectedMarker, pointSize };

  return (
    <>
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
        {isAnatomyVisible && (
          <AnatomyLayer
            anatomy={anatomy}
            organIds={seeThrough.organIds}
            pathwayIds={seeThrough.pathwayIds}
          />
        )}
        {guide && <MeasurementGuide guide={guide} />}
        {children}
      </SceneCanvas>
      {/* The Canvas stays outside: on Android, view-shot paints a GL view over everything else. */}
      <View ref={containerRef} collapsable={false} style={StyleSheet.absoluteFill}>
        {capturedFrameProps && (
          <Image fadeDuration={0} style={StyleSheet.absoluteFill} {...capturedFrameProps} />
        )}
        <SceneOverlay
          controller={controller}
          highlightedMeridianId={highlightedMeridianId}
          guideNotes={guide?.notes}
          obstacles={labelObstacles}
          pickOrganAlong={(ray) =>
            isAnatomyVisible ? pickOrgan(anatomy, ray, seeThrough.organIds) : null
          }
          {...markerProps}
          {...overlayProps}
        />
      </View>
      {seeThrough.isEnabled && !anatomy && <OrganLoading insets={viewport.insets} />}
    </>
  );
}
