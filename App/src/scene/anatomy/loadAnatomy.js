import { unpackBuffers } from '../../domain/binary/bufferArchive';
import { createOrganBvh } from './pickOrgan';

const ASSETS = {
  full: require('../../../generated/organs-full.bin'),
  low: require('../../../generated/organs-low.bin'),
  pathways: require('../../../generated/pathways.bin'),
};

/** Returns the unpacked `organs` and `pathways` archives, and the organs' prebuilt `bvh`. */
export async function loadAnatomy(loadAssetBytes, detailLevel) {
  const [organs, pathways] = await Promise.all(
    [detailLevel, 'pathways'].map(async (name) =>
      unpackBuffers(await loadAssetBytes(ASSETS[name])),
    ),
  );
  return { organs, pathways, bvh: createOrganBvh(organs) };
}
