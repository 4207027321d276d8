function describeLinggui({ addends, sum, isYangDay, divisor, remainder, number, trigram }, { t }) {
  const [dayStem, dayBranch, hourStem, hourBranch] = addends;
  return [
    t('linggui.sum', { dayStem, dayBranch, hourStem, hourBranch, sum }),
    t(remainder === 0 ? 'linggui.noRemainder' : 'linggui.remainder', {
      day: t(isYangDay ? 'linggui.yangDay' : 'linggui.yinDay'),
      divisor,
      number,
      trigram: t(`trigram.${trigram}`),
    }),
  ];
}

function describeFeiteng({ hourStem, trigram }, { t, getPairedName }) {
  const names = { stem: getPairedName(hourStem), trigram: t(`trigram.${trigram}`) };
  return [t('feiteng.derivation', names)];
}

function describeNajia({ rule, step, stem, points }, { t, getPairedName }) {
  const sentence = t(`najia.${rule}`, { stem: getPairedName(stem), step: t(`najia.step.${step}`) });
  return points.length > 1 ? [sentence, t('najia.sourceNote')] : [sentence];
}

function describeNazi({ meridianId, previousMeridianId }, { t }) {
  return [
    t('nazi.derivation', {
      meridian: t(`atlas:meridian.${meridianId}`),
      previousMeridian: t(`atlas:meridian.${previousMeridianId}`),
    }),
  ];
}

const DESCRIBERS = {
  linggui: describeLinggui,
  feiteng: describeFeiteng,
  najia: describeNajia,
  nazi: describeNazi,
};

/** Returns how `method` reached its points, a sentence a line. `t` is of the timing namespace. */
export function describeDerivation(methodId, method, { t, getPairedName }) {
  return DESCRIBERS[methodId](method, { t, getPairedName }).join('\n');
}
