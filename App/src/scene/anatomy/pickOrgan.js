import { BufferAttribute, FrontSide } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { ORGAN_IDS, TRIPLE_BURNER_ID } from '../../domain/anatomy';
import { getSerializedBvh } from '../../domain/binary/bodyArchive';
import { createGeometry } from '../meshes/createGeometry';

/** Deserializes the BVH that the content build stored in the organ archive. */
export function createOrganBvh(archive) {
  const { index, position } = archive.arrays;
  const geometry = createGeometry({
    index,
    attributes: { position: new BufferAttribute(position, 3) },
  });
  return MeshBVH.deserialize(getSerializedBvh(archive), geometry);
}

/**
 * Returns the id of the nearest of `organIds` on the three `ray`, or null. The triple burner
 * surrounds the other organs, so it is picked only where the ray meets none of them.
 */
export function pickOrgan({ organs, bvh }, ray, organIds) {
  const hitOrganIds = bvh
    .raycast(ray, FrontSide)
    .sort((a, b) => a.distance - b.distance)
    .map((hit) => ORGAN_IDS[organs.arrays.organIndices[hit.face.a * 4]])
    .filter((organId) => organIds.includes(organId));
  return hitOrganIds.find((organId) => organId !== TRIPLE_BURNER_ID) ?? hitOrganIds[0] ?? null;
}
