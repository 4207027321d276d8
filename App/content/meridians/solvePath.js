import { Line3, Vector3 } from 'three';
import { walkContour } from './skinContour.js';
import { createSpans } from './spans.js';

const SAMPLE_SPACING_METRES = 0.004;
const MIN_SAMPLE_SPACING_METRES = 0.0008;
const MAX_CHORD_ERROR_METRES = 0.00012;
const ARRIVAL_TOLERANCE_METRES = 0.002;
const MAX_DETOUR_RATIO = 4;
const GRADIENT_STEP_METRES = 1e-5;
const MAX_CORRECTION_METRES = 0.002;
const AXES = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];

function measureDistanceToSegment(position, from, to) {
  if (from.equals(to)) return position.distanceTo(from);
  return new Line3(from, to)
    .closestPointToPoint(position, true, new Vector3())
    .distanceTo(position);
}

/** Returns the polyline of a span over the mesh edges, with the arc length at each vertex. */
function traceSpan(skin, { start, end, field }) {
  const maxArcLength = start.position.distanceTo(end.position) * MAX_DETOUR_RATIO;
  const vertices = [{ ...start, arcLength: 0 }];
  let arrival = { distance: ARRIVAL_TOLERANCE_METRES, vertexCount: 0 };
  function extendTo({ position, normal }, previous) {
    return {
      position,
      normal,
      arcLength: previous.arcLength + previous.position.distanceTo(position),
    };
  }

  for (const crossing of walkContour(skin, field, start.position)) {
    const previous = vertices.at(-1);
    const distance = measureDistanceToSegment(end.position, previous.position, crossing.position);
    if (distance < arrival.distance) arrival = { distance, vertexCount: vertices.length };
    const hasPassedEnd = arrival.vertexCount > 0 && distance > ARRIVAL_TOLERANCE_METRES;
    if (hasPassedEnd || previous.arcLength > maxArcLength) break;
    vertices.push(extendTo(crossing, previous));
  }
  if (arrival.vertexCount === 0) {
    throw new Error(`No direct path on the skin from ${start.name} to ${end.name}; add a waypoint`);
  }
  const approach = vertices.slice(0, arrival.vertexCount);
  return [...approach, extendTo(end, approach.at(-1))];
}

/** One Newton step along the skin, since the polyline is straight inside each triangle. */
function moveOntoContour(position, normal, field) {
  const value = field(position);
  const derivatives = AXES.map(
    (axis) =>
      (field(position.clone().addScaledVector(axis, GRADIENT_STEP_METRES)) - value) /
      GRADIENT_STEP_METRES,
  );
  const gradient = new Vector3(...derivatives).projectOnPlane(normal);
  const correction = gradient.multiplyScalar(-value / gradient.lengthSq());
  return position.add(correction.clampLength(0, MAX_CORRECTION_METRES));
}

/** Returns the samples of a span after its start, closer together where it bends. */
function sampleSpan(vertices, field) {
  function createSample(arcLength) {
    const toIndex = vertices.findIndex((vertex) => vertex.arcLength > arcLength);
    const [from, to] = [vertices[toIndex - 1], vertices[toIndex]];
    const fraction = (arcLength - from.arcLength) / (to.arcLength - from.arcLength);
    const normal = from.normal.clone().lerp(to.normal, fraction).normalize();
    const position = from.position.clone().lerp(to.position, fraction);
    return { position: moveOntoContour(position, normal, field), normal, arcLength };
  }

  function refineInterval(from, to) {
    if (to.arcLength - from.arcLength < 2 * MIN_SAMPLE_SPACING_METRES) return [to];
    const middle = createSample((from.arcLength + to.arcLength) / 2);
    const chordError = measureDistanceToSegment(middle.position, from.position, to.position);
    if (chordError <= MAX_CHORD_ERROR_METRES) return [to];
    return [...refineInterval(from, middle), ...refineInterval(middle, to)];
  }

  const end = vertices.at(-1);
  const intervalCount = Math.ceil(end.arcLength / SAMPLE_SPACING_METRES);
  const innerSamples = Array.from({ length: intervalCount - 1 }, (_, sampleIndex) =>
    createSample((end.arcLength * (sampleIndex + 1)) / intervalCount),
  );
  const samples = [vertices[0], ...innerSamples, end];
  return samples.slice(1).flatMap((sample, index) => refineInterval(samples[index], sample));
}

/**
 * Returns samples (`{ position, normal }`) of a smooth path on `skin` through `knots`, each of
 * which is a sample. A knot is `{ name, position, normal, isCorner }`.
 */
export function solvePath(skin, knots) {
  const samples = createSpans(knots).flatMap((span) =>
    sampleSpan(traceSpan(skin, span), span.field),
  );
  return [knots[0], ...samples].map(({ position, normal }) => ({ position, normal }));
}

/** Returns the knot for a `location` of placements.json or landmarks.json. */
export function createKnot(name, location) {
  if (!location) throw new RangeError(`"${name}" is neither a point code nor a landmark`);
  const { position, normal } = location;
  return { name, position: new Vector3(...position), normal: new Vector3(...normal) };
}
