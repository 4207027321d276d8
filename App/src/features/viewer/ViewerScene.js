import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToast } from '../../components';
import { getVisiblePointCodes } from '../../domain/atlas';
import { AtlasScene } from '../../scene';
import { StrokeLayer } from '../../scene/strokes/StrokeLayer';
import { useServices } from '../../services/ServicesContext';
import { getDrawnMeridianIds } from '../../store/viewerSlice';
import { LiveStroke, useDrawing } from '../drawing';

/** The 3D scene, showing what the store holds. Other props go to AtlasScene. */
export function ViewerScene({ areStrokesHidden, ...sceneProps }) {
  const { t } = useTranslation('viewer');
  const showToast = useToast();
  const { viewportController } = useServices();
  const layers = useSelector((state) => state.layers);
  const viewer = useSelector((state) => state.viewer);
  const seeThrough = useSelector((state) => state.seeThrough);
  const { pointSize, labelLanguage, hintRadiusCm } = useSelector((state) => state.settings);
  const { strokes, drawHandlers, liveStrokeRef } = useDrawing();
  const { selectedPointCode, highlightedMeridianId } = viewer;

  const meridianIds = useMemo(
    () => getDrawnMeridianIds(layers.meridianIds, highlightedMeridianId),
    [layers.meridianIds, highlightedMeridianId],
  );
  const visiblePointCodes = useMemo(
    () => getVisiblePointCodes({ ...layers, meridianIds }, selectedPointCode),
    [layers, meridianIds, selectedPointCode],
  );

  return (
    <>
      <AtlasScene
        controller={viewportController}
        meridianIds={meridianIds}
        visiblePointCodes={visiblePointCodes}
        selectedPointCode={selectedPointCode}
        highlightedMeridianId={highlightedMeridianId}
        isMeasurementVisible={viewer.isMeasurementVisible}
        areNamesHidden={viewer.areNamesHidden}
        pointSize={pointSize}
        labelLanguage={labelLanguage}
        hintRadiusCm={hintRadiusCm}
        seeThrough={seeThrough}
        drawHandlers={drawHandlers}
        onLowDetailFallback={() => showToast(t('lowDetail'))}
        {...sceneProps}
      >
        {strokes.length > 0 && !areStrokesHidden && (
          <StrokeLayer strokes={strokes} controller={viewportController} />
        )}
      </AtlasScene>
      <LiveStroke ref={liveStrokeRef} />
    </>
  );
}
