import { BufferAttribute } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { getSerializedBvh } from '../../domain/binary/bodyArchive';
import { unpackBuffers } from '../../domain/binary/bufferArchive';
import { createGeometry } from '../meshes/createGeometry';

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
  const geometry = createGeometry({
    index: organs.arrays.index,
    attributes: { position: new BufferAttribute(organs.arrays.position, 3) },
  });
  return { organs, pathways, bvh: MeshBVH.deserialize(getSerializedBvh(organs), geometry) };
}
