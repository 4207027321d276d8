const SAMPLES_PER_CUN = 4;
const SAMPLES_PER_DIVISION = 8;
const DIVISION_COUNTS = [2, 3, 4];

/** Samples `getPoint` over [0, `length`], with a tick at each whole unit. */
function sampleRuler(getPoint, { measuredLength, length, samplesPerUnit }) {
  const regularValues = Array.from(
    { length: Math.floor(length * samplesPerUnit) + 1 },
    (_, index) => index / samplesPerUnit,
  );
  const values = [...new Set([...regularValues, measuredLength])].sort((a, b) => a - b);
  const samples = values.map((value) => getPoint(value));
  return {
    samples,
    ticks: samples.filter((_, index) => Number.isInteger(values[index])),
    measuredRange: [0, values.indexOf(measuredLength)],
  };
}

/** Returns a ruler `lengthCun` long, of which the first `cun` are the measured distance. */
export function createRuler(getPointAtCun, cun, lengthCun = cun) {
  const extent = { measuredLength: cun, length: lengthCun, samplesPerUnit: SAMPLES_PER_CUN };
  return { ...sampleRuler(getPointAtCun, extent), cun };
}

/**
 * Returns one ruler that divides a line into halves, thirds or quarters, with `fraction` as text
 * such as '2/3'. Any other fraction has no ruler.
 */
export function createFractionRulers(getPointAtFraction, fraction) {
  const divisionCount = DIVISION_COUNTS.find((count) => Number.isInteger(fraction * count));
  if (!divisionCount) return [];

  const measuredLength = fraction * divisionCount;
  const ruler = sampleRuler((division) => getPointAtFraction(division / divisionCount), {
    measuredLength,
    length: divisionCount,
    samplesPerUnit: SAMPLES_PER_DIVISION,
  });
  return [{ ...ruler, fraction: `${measuredLength}/${divisionCount}` }];
}

/** Returns a labelled skin point. A primary mark is one that the rule refers to. */
export function createMark({ position, normal }, label, isPrimary = true) {
  return { position, normal, label, isPrimary };
}
