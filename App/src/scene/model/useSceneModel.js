import { useEffect, useState } from 'react';
import { unpackBuffers } from '../../domain/binary/bufferArchive';
import { useServices } from '../../services/ServicesContext';
import { createSceneModel } from './sceneModel';

const ASSETS = {
  full: require('../../../generated/body-full.bin'),
  low: require('../../../generated/body-low.bin'),
  skinMarks: require('../../../generated/skin-marks.bin'),
  lines: require('../../../generated/scene-lines.bin'),
  layout: require('../../../generated/scene-layout.bin'),
};

async function loadSceneModel(loadAssetBytes, detailLevel) {
  const loadArchive = async (name) => unpackBuffers(await loadAssetBytes(ASSETS[name]));
  const [body, skinMarks, lines, layout] = await Promise.all(
    [detailLevel, 'skinMarks', 'lines', 'layout'].map(loadArchive),
  );
  // Strokes are anchored to the full mesh. At low detail the viewer has to work without it too.
  const fullBody = detailLevel === 'full' ? body : await loadArchive('full').catch(() => null);
  return createSceneModel({ detailLevel, body, fullBody, skinMarks, lines, layout });
}

/** Returns the model at `detailLevel`, or null while it loads. */
export function useSceneModel(detailLevel, onError) {
  const { loadAssetBytes } = useServices();
  const [model, setModel] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadSceneModel(loadAssetBytes, detailLevel).then(
      (loadedModel) => isCurrent && setModel(loadedModel),
      (error) => isCurrent && onError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadAssetBytes, detailLevel, onError]);

  return model;
}
