const SAMPLE_INTERVAL_CUN = 0.5;

function createRange(end, interval) {
  return Array.from({ length: Math.floor(end / interval) + 1 }, (_, index) => index * interval);
}

/**
 * Samples `getPointAtCun` from 0 to `lengthCun` as a ruler with a tick at each whole cun. The part
 * from 0 to `cun` is the measured distance.
 */
export function createRuler(getPointAtCun, cun, lengthCun = cun) {
  const sampleCuns = [...new Set([...createRange(lengthCun, SAMPLE_INTERVAL_CUN), cun])].sort(
    (a, b) => a - b,
  );
  const samples = sampleCuns.map(getPointAtCun);
  return {
    samples,
    ticks: samples.filter((_, index) => Number.isInteger(sampleCuns[index])),
    measuredRange: [0, sampleCuns.indexOf(cun)],
    cun,
  };
}

/** Returns a labelled skin point. A primary mark is one that the rule refers to. */
export function createMark({ position, normal }, label, isPrimary = true) {
  return { position, normal, label, isPrimary };
}
