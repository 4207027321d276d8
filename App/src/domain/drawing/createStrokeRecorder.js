import { measureDistance } from '../geometry/ribbons';
import { simplifyPolyline } from './simplifyPolyline';

const SAMPLE_SPACING_DP = 4;
const MAX_SAMPLES_PER_TOUCH = 6;
const MIN_TOUCH_DISTANCE_DP = 2;
/** Samples this far apart on the skin, relative to the screen, may have an edge between them. */
const SUSPECT_STRETCH = 2;
const MIN_BISECTION_DP = 1.5;
/** Adjacent samples farther apart than this on the skin lie on different parts of the body. */
const JUMP_DISTANCE_DP = 12;
const SIMPLIFY_TOLERANCE_DP = 0.2;

const measureScreenDistance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);
const roundTo = (value, digitCount) => Number(value.toFixed(digitCount));

function interpolate(a, b, fraction) {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

function toStroke(samples, { color, width }) {
  const { metresPerDp } = samples[0];
  const points = simplifyPolyline(samples, SIMPLIFY_TOLERANCE_DP * metresPerDp).map((sample) => ({
    triangleId: sample.triangleId,
    barycentricCoordinates: sample.barycentricCoordinates.map((weight) => roundTo(weight, 3)),
  }));
  return { color, width, widthMetres: roundTo(width * metresPerDp, 6), points };
}

/**
 * Turns the touches of one drag, from `firstTouch`, into strokes on the skin. `surface` provides
 * `raycastSkin(x, y)` and `getMetresPerDp(position)`. The path is a quadratic curve through the
 * midpoints of the touches, split wherever it leaves the skin or jumps to another part of the body.
 */
export function createStrokeRecorder(surface, firstTouch) {
  const segments = [];
  let previousSample = null;
  let previousTouch = firstTouch;
  let curveStart = firstTouch;

  function addSample(screenPoint) {
    const hit = surface.raycastSkin(screenPoint.x, screenPoint.y);
    if (!hit) {
      previousSample = null;
      return;
    }

    const metresPerDp = surface.getMetresPerDp(hit.position);
    if (previousSample) {
      const screenDp = measureScreenDistance(previousSample, screenPoint);
      const surfaceDp = measureDistance(previousSample.position, hit.position) / metresPerDp;
      if (surfaceDp > SUSPECT_STRETCH * screenDp && screenDp > MIN_BISECTION_DP) {
        addSample(interpolate(previousSample, screenPoint, 0.5));
        addSample(screenPoint);
        return;
      }
      if (surfaceDp > JUMP_DISTANCE_DP && screenDp <= MIN_BISECTION_DP) previousSample = null;
    }

    if (!previousSample) segments.push([]);
    previousSample = { ...hit, x: screenPoint.x, y: screenPoint.y, metresPerDp };
    segments.at(-1).push(previousSample);
  }

  function addCurveTo(curveEnd) {
    const lengthDp = measureScreenDistance(curveStart, curveEnd);
    const sampleCount = Math.min(Math.ceil(lengthDp / SAMPLE_SPACING_DP), MAX_SAMPLES_PER_TOUCH);
    for (let step = 1; step <= sampleCount; step += 1) {
      const fraction = step / sampleCount;
      const from = interpolate(curveStart, previousTouch, fraction);
      addSample(interpolate(from, interpolate(previousTouch, curveEnd, fraction), fraction));
    }
    curveStart = curveEnd;
  }

  addSample(firstTouch);

  return {
    /** The samples so far, each with its screen `x` and `y`, as one array a stroke. */
    segments,

    addTouch(touch) {
      if (measureScreenDistance(previousTouch, touch) < MIN_TOUCH_DISTANCE_DP) return;
      addCurveTo(interpolate(previousTouch, touch, 0.5));
      previousTouch = touch;
    },

    /** Returns the strokes, without ids, drawn with `pen` (`{ color, width }`). */
    finish(pen) {
      addCurveTo(previousTouch);
      return segments.map((samples) => toStroke(samples, pen));
    },
  };
}
