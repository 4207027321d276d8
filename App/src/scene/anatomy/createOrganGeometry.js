import { BufferAttribute } from 'three';
import { TRIPLE_BURNER_ID } from '../../domain/anatomy';
import { createGeometry } from '../meshes/createGeometry';

/** Wraps an organ archive in a geometry with two groups: the solid organs, then the triple burner. */
export function createOrganGeometry({ metadata, arrays }) {
  const geometry = createGeometry({
    index: arrays.index,
    attributes: {
      position: new BufferAttribute(arrays.position, 3),
      tissueNormal: new BufferAttribute(arrays.normal, 4, true),
      tissueColor: new BufferAttribute(arrays.color, 4, true),
      organIndices: new BufferAttribute(arrays.organIndices, 4),
      occlusion: new BufferAttribute(arrays.occlusion, 4, true),
    },
  });
  const regionStart = metadata.parts.find((part) => part.organId === TRIPLE_BURNER_ID).indexStart;
  geometry.addGroup(0, regionStart, 0);
  geometry.addGroup(regionStart, arrays.index.length - regionStart, 1);
  return geometry;
}
