import { Line3, Vector3 } from 'three';

const chord = new Line3();
const point = new Vector3();
const closestPoint = new Vector3();

function findFarthestSample(samples) {
  chord.start.fromArray(samples[0].position);
  chord.end.fromArray(samples.at(-1).position);
  const isClosed = chord.distanceSq() === 0;

  let farthest = { index: 0, distance: 0 };
  for (let index = 1; index < samples.length - 1; index += 1) {
    point.fromArray(samples[index].position);
    const nearest = isClosed ? chord.start : chord.closestPointToPoint(point, true, closestPoint);
    const distance = point.distanceTo(nearest);
    if (distance > farthest.distance) farthest = { index, distance };
  }
  return farthest;
}

/** Drops the `samples` whose `position` lies within `tolerance` of the rest (Douglas-Peucker). */
export function simplifyPolyline(samples, tolerance) {
  if (samples.length <= 2) return samples;
  const { index, distance } = findFarthestSample(samples);
  if (distance <= tolerance) return [samples[0], samples.at(-1)];
  return [
    ...simplifyPolyline(samples.slice(0, index + 1), tolerance),
    ...simplifyPolyline(samples.slice(index), tolerance).slice(1),
  ];
}
