import { Triangle, Vector3 } from 'three';
import { loadBody } from '../body/loadBody.js';

/**
 * Returns `findSkin(position)`, which gives the `distance` in metres from a Vector3 to the skin,
 * negative inside the body, and the skin's `normal` there.
 */
export function createSkinFinder(detailLevel) {
  const { geometry, bvh } = loadBody(detailLevel);
  const triangle = new Triangle();
  const weights = new Vector3();

  return function findSkin(position) {
    const { point, distance, faceIndex } = bvh.closestPointToPoint(position);
    const corners = geometry.index.array.subarray(faceIndex * 3, faceIndex * 3 + 3);
    triangle
      .setFromAttributeAndIndices(geometry.attributes.position, ...corners)
      .getBarycoord(point, weights);
    const normal = Triangle.getInterpolatedAttribute(
      geometry.attributes.normal,
      ...corners,
      weights,
      new Vector3(),
    ).normalize();
    const isInside = point.sub(position).dot(normal) > 0;
    return { distance: isInside ? -distance : distance, normal };
  };
}
