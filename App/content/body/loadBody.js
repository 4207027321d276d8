import { BufferAttribute, BufferGeometry } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { getSerializedBvh } from '../../src/domain/binary/bodyArchive.js';
import { readGeneratedArchive } from '../generatedFiles.js';

export function createGeometry({ position, normal, index }) {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(position, 3))
    .setAttribute('normal', new BufferAttribute(normal, 3))
    .setIndex(new BufferAttribute(index, 1));
}

/**
 * Loads the generated body at `detailLevel` ('full' or 'low'). `joints` holds `[x, y, z]` by
 * MakeHuman bone name, `eye` is the left eyeball, and `arrays` are the archive's typed arrays.
 */
export function loadBody(detailLevel = 'full') {
  const archive = readGeneratedArchive(`body-${detailLevel}.bin`);
  const geometry = createGeometry(archive.arrays);
  const bvh = MeshBVH.deserialize(getSerializedBvh(archive), geometry);
  const { joints, eye, meshVersion } = archive.metadata;
  return { geometry, bvh, joints, eye, meshVersion, arrays: archive.arrays };
}
