import { measureSegmentDistance } from './measureSegmentDistance';

function findFarthestSample(samples) {
  const start = samples[0].position;
  const end = samples.at(-1).position;
  let farthest = { index: 0, distance: 0 };
  for (let index = 1; index < samples.length - 1; index += 1) {
    const distance = measureSegmentDistance(samples[index].position, start, end);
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
