import { Vector3 } from 'three';
import { mirrorVector } from '../body/vectors.js';
import { findClearFacing, findViewpoint, getPointExtent } from './viewpoints.js';

/**
 * Lists one marker for each midline point and two for each bilateral one, with the camera viewpoint
 * that shows it. `arrays` holds their instance attributes in the same order.
 */
export function buildMarkers(points, { arrays, bvh, joints }) {
  const instances = points.flatMap((point) => {
    const position = new Vector3(...point.position);
    const normal = new Vector3(...point.normal);
    const viewpoint = findViewpoint(bvh, position, normal);
    const extent = getPointExtent(position, joints);
    const clearFacing = findClearFacing(arrays.position, position, normal);
    const left = {
      code: point.code,
      isMirrored: false,
      position,
      normal,
      extent,
      clearFacing,
      ...viewpoint,
    };
    const right = {
      ...left,
      isMirrored: true,
      position: mirrorVector(position),
      normal: mirrorVector(normal),
      azimuth: -viewpoint.azimuth,
    };
    return point.isMidline ? [left] : [left, right];
  });

  return {
    markers: instances.map(({ position, normal, ...marker }) => marker),
    arrays: {
      markerPosition: Float32Array.from(instances.flatMap(({ position }) => position.toArray())),
      markerNormal: Float32Array.from(instances.flatMap(({ normal }) => normal.toArray())),
    },
  };
}
