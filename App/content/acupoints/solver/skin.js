import { BackSide, DoubleSide, Ray, Triangle, Vector3 } from 'three';

export const METRES_PER_MM = 0.001;

// A ray through a vertex or an edge, as in the median plane, can miss every triangle by rounding.
const RAY_ORIGIN_OFFSET = new Vector3(1e-7, 2e-7, 3e-7);
const PROJECTION_RANGE_METRES = 0.3;

/**
 * Returns queries on the skin of `body`. Each result is a skin point: `{ position, normal }`,
 * both Vector3.
 */
export function createSkin({ geometry, bvh }) {
  const { position: positions, normal: normals } = geometry.attributes;

  function createRay(origin, direction) {
    return new Ray(origin.clone().add(RAY_ORIGIN_OFFSET), direction.clone().normalize());
  }

  function convertHit(hit, origin) {
    if (!hit) throw new RangeError(`no skin found from position [${origin.toArray()}]`);
    const { a, b, c } = hit.face;
    const normal = Triangle.getInterpolatedAttribute(
      normals,
      a,
      b,
      c,
      hit.barycoord,
      new Vector3(),
    );
    return { position: hit.point, normal: normal.normalize() };
  }

  function getVertex(vertexIndex) {
    return {
      position: new Vector3().fromBufferAttribute(positions, vertexIndex),
      normal: new Vector3().fromBufferAttribute(normals, vertexIndex),
    };
  }

  /** Returns where a ray from `origin`, inside the body, leaves the skin. */
  function castOutward(origin, direction) {
    return convertHit(bvh.raycastFirst(createRay(origin, direction), DoubleSide), origin);
  }

  /** Moves `position` along `direction`, either way, to the nearest skin that faces `direction`. */
  function projectAlong(position, direction) {
    const ray = createRay(position, direction).recast(-PROJECTION_RANGE_METRES);
    const [nearestHit] = bvh
      .raycast(ray, BackSide, 0, 2 * PROJECTION_RANGE_METRES)
      .sort((a, b) => a.point.distanceTo(position) - b.point.distanceTo(position));
    return convertHit(nearestHit, position);
  }

  return { getVertex, castOutward, projectAlong };
}
