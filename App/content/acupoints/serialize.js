const POSITION_DECIMALS = 4;
const NORMAL_DECIMALS = 4;
const GUIDE_NORMAL_DECIMALS = 2;

function roundVector(vector, decimals) {
  // Adding 0 turns -0 into 0.
  return vector.toArray().map((value) => Number(value.toFixed(decimals)) + 0);
}

/** Converts a skin point to arrays, with its position rounded to 0.1 mm. */
export function serializeSkinPoint({ position, normal }, normalDecimals = NORMAL_DECIMALS) {
  return {
    position: roundVector(position, POSITION_DECIMALS),
    normal: roundVector(normal, normalDecimals),
  };
}

function serializeGuidePoint(skinPoint) {
  return serializeSkinPoint(skinPoint, GUIDE_NORMAL_DECIMALS);
}

function serializeRuler({ samples, ticks, ...measurement }) {
  const serializedSamples = samples.map(serializeGuidePoint);
  return {
    path: serializedSamples.map(({ position }) => position),
    normals: serializedSamples.map(({ normal }) => normal),
    ticks: ticks.map(serializeGuidePoint),
    ...measurement,
  };
}

/** Converts the measurement of a solution to its entry in guides.json. */
export function serializeGuide({ rulers, marks }) {
  return {
    rulers: rulers.map(serializeRuler),
    marks: marks.map((mark) => ({ ...mark, ...serializeGuidePoint(mark) })),
  };
}
