import { Box3, BufferAttribute, BufferGeometry, DoubleSide, Ray, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { readGeneratedArchive } from '../content/generatedFiles';

/** Not parallel to a voxel axis, so that it does not run along mesh edges. */
const PROBE_DIRECTION = new Vector3(0.31, 0.17, 0.93).normalize();

function createPartMesh(arrays, part) {
  const index = arrays.index.slice(part.indexStart, part.indexStart + part.indexCount);
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(arrays.position, 3))
    .setIndex(new BufferAttribute(index, 1));
  const vertices = [...new Set(index)].map((vertex) =>
    new Vector3().fromArray(arrays.position, vertex * 3),
  );
  const bounds = new Box3().setFromPoints(vertices);
  const bvh = new MeshBVH(geometry);

  function containsPoint(point) {
    return (
      bounds.containsPoint(point) &&
      bvh.raycast(new Ray(point, PROBE_DIRECTION), DoubleSide).length % 2 === 1
    );
  }
  const getSurfaceDistance = (point) => bvh.closestPointToPoint(point).distance;
  return { ...part, vertices, bounds, containsPoint, getSurfaceDistance };
}

/** Returns each part of the generated organs as a mesh that can be queried, in metres. */
export function readPartMeshes(detailLevel) {
  const { metadata, arrays } = readGeneratedArchive(`organs-${detailLevel}.bin`);
  return metadata.parts.map((part) => createPartMesh(arrays, part));
}
