import { Box3, Line3, MathUtils, Vector3 } from 'three';

// A mark is a function from a left-side vertex `{ position, normal }` to its shading, or to null
// outside its range. The shading is a band: `offset` from the centre line and `halfWidth`, both in
// units of the feather width, so that the fragment shader draws edges finer than the triangles.

const MIN_NORMAL_AGREEMENT = 0.1;

/** Returns a function that locates a position relative to the polyline through `samples`. */
function createPathLocator(samples) {
  const segments = samples.slice(1).map(({ position, normal }, index) => {
    const line = new Line3(samples[index].position, position);
    const left = normal.clone().cross(line.delta(new Vector3())).normalize();
    return { line, normal, left, length: line.distance() };
  });
  const totalLength = segments.reduce((sum, { length }) => sum + length, 0);
  const closestPoint = new Vector3();

  return function locateOnPath(position) {
    let nearest = { distance: Infinity };
    let arcLength = 0;
    for (const { line, normal, left, length } of segments) {
      const parameter = line.closestPointToPointParameter(position, true);
      const distance = line.at(parameter, closestPoint).distanceTo(position);
      if (distance < nearest.distance) {
        const leftOffset = -closestPoint.sub(position).dot(left);
        const fraction = (arcLength + parameter * length) / totalLength;
        nearest = { distance, leftOffset, fraction, normal };
      }
      arcLength += length;
    }
    return nearest;
  };
}

function computeBounds(samples, margin) {
  return new Box3().setFromPoints(samples.map(({ position }) => position)).expandByScalar(margin);
}

/** A line along `samples` whose half width goes from `halfWidths[0]` to `[1]`, with faded ends. */
export function createLineMark(samples, { halfWidths, fadeFractions, feather, range, tint }) {
  const locateOnPath = createPathLocator(samples);
  const bounds = computeBounds(samples, range);
  return ({ position, normal }) => {
    if (!bounds.containsPoint(position)) return null;
    const { distance, leftOffset, fraction, normal: pathNormal } = locateOnPath(position);
    if (distance > range || normal.dot(pathNormal) < MIN_NORMAL_AGREEMENT) return null;
    return {
      offset: leftOffset / feather,
      halfWidth: MathUtils.lerp(...halfWidths, fraction ** 2) / feather,
      tint,
      opacity:
        MathUtils.smoothstep(fraction, 0, fadeFractions[0]) *
        MathUtils.smoothstep(1 - fraction, 0, fadeFractions[1]),
    };
  };
}

/** `depth` is the distance inside the edge of an area, negative outside. */
function createAreaShading(depth, { feather, range, tint }) {
  if (depth < -range) return null;
  return { offset: 0, halfWidth: Math.min(depth, range) / feather, tint, opacity: 1 };
}

export function createDiscMark(center, style) {
  return ({ position }) => createAreaShading(style.radius - position.distanceTo(center), style);
}

/** The area above the path through `samples`, which runs from the front to the back of the head. */
export function createScalpMark(samples, style) {
  const locateOnPath = createPathLocator(samples);
  const minY = computeBounds(samples, style.range).min.y;
  return ({ position }) => {
    if (position.y < minY) return null;
    const { distance, leftOffset } = locateOnPath(position);
    return createAreaShading(distance * Math.sign(leftOffset), style);
  };
}
