// Najia repeats every ten days. A "period index" numbers its 120 hours from the 子 hour of a 甲 day.
import { BRANCHES, STEMS } from '../calendar';
import {
  FIVE_SHU_TYPES,
  getChildElement,
  getMeridianPointCode,
  getMotherElement,
  getStemElement,
} from './pointLookup';
import { HOURS_PER_DAY } from './trueSolarTime';

const PERIOD_LENGTH = STEMS.length * HOURS_PER_DAY;

/** For each stem, its meridian and the hour of its own day at which the well point opens. */
const VERSES = [
  { meridianId: 'GB', wellBranch: '戌' },
  { meridianId: 'LR', wellBranch: '酉' },
  { meridianId: 'SI', wellBranch: '申' },
  { meridianId: 'HT', wellBranch: '未' },
  { meridianId: 'ST', wellBranch: '午' },
  { meridianId: 'SP', wellBranch: '巳' },
  { meridianId: 'LI', wellBranch: '辰' },
  { meridianId: 'LU', wellBranch: '卯' },
  { meridianId: 'BL', wellBranch: '寅', lodgedMeridianId: 'TE' },
  { meridianId: 'KI', wellBranch: '亥', lodgedMeridianId: 'PC' },
];

/** 一四二五三〇: the steps that the six hours of one stem take, from the well hour onward. */
const SUPPLEMENT_STEP_INDICES = [0, 3, 1, 4, 2, 5];

let verseOpenings;

/**
 * Steps 0 to 4 are the five shu points of `meridianId`. At step 5 the qi of a yang stem enters the
 * triple burner at its mother element, and the blood of a yin stem the pericardium at its child.
 */
function getStepPoint(stepIndex, stemIndex, meridianId) {
  if (stepIndex < FIVE_SHU_TYPES.length) {
    const step = FIVE_SHU_TYPES[stepIndex];
    return { step, pointCode: getMeridianPointCode(meridianId, step) };
  }
  const element = getStemElement(stemIndex);
  return stemIndex % 2 === 0
    ? { step: 'tripleBurner', pointCode: getMeridianPointCode('TE', getMotherElement(element)) }
    : { step: 'pericardium', pointCode: getMeridianPointCode('PC', getChildElement(element)) };
}

/** 返本还原: the source points that open together with the verse's stream point. */
function getSourcePointCodes({ meridianId, lodgedMeridianId }) {
  return [meridianId, lodgedMeridianId]
    .filter(Boolean)
    .map((id) => getMeridianPointCode(id, 'source'));
}

/** Each of Xu's ten verses opens six points in alternate hours, and runs on past midnight. */
function buildVerseOpenings() {
  const openings = new Array(PERIOD_LENGTH).fill(null);
  VERSES.forEach((verse, stemIndex) => {
    const wellPeriodIndex = stemIndex * HOURS_PER_DAY + BRANCHES.indexOf(verse.wellBranch);
    for (let stepIndex = 0; stepIndex <= FIVE_SHU_TYPES.length; stepIndex += 1) {
      const { meridianId } = VERSES[(stemIndex + 2 * stepIndex) % STEMS.length];
      const { step, pointCode } = getStepPoint(stepIndex, stemIndex, meridianId);
      openings[(wellPeriodIndex + 2 * stepIndex) % PERIOD_LENGTH] = {
        step,
        pointCode,
        stem: STEMS[stemIndex],
        sourcePointCodes: step === 'stream' ? getSourcePointCodes(verse) : [],
      };
    }
  });
  return openings;
}

/** Returns what Xu's verse opens at `periodIndex` (taken modulo 120), or null in a closed hour. */
function getVerseOpening(periodIndex) {
  verseOpenings ??= buildVerseOpenings();
  return verseOpenings[periodIndex % PERIOD_LENGTH];
}

/** 合日互用: days five stems apart have the same hour pillars and share their points. */
export function getPairedDayOpening(periodIndex) {
  return getVerseOpening(periodIndex + PERIOD_LENGTH / 2);
}

/** Returns the point that Shan Yutang's sequence gives to the hour at `periodIndex`. */
export function getSupplementOpening(periodIndex) {
  const stemIndex = periodIndex % STEMS.length;
  const { meridianId, wellBranch } = VERSES[stemIndex];
  const branchDistance =
    (periodIndex + HOURS_PER_DAY - BRANCHES.indexOf(wellBranch)) % HOURS_PER_DAY;
  const stepIndex = SUPPLEMENT_STEP_INDICES[branchDistance / 2];
  return { ...getStepPoint(stepIndex, stemIndex, meridianId), stem: STEMS[stemIndex] };
}

function findNextVerseOpening(periodIndex) {
  let hourCount = 1;
  while (getVerseOpening(periodIndex + hourCount) === null) hourCount += 1;
  return { hourCount, pointCode: getVerseOpening(periodIndex + hourCount).pointCode };
}

/**
 * `rule` says what gave the point: 'verse', or in a closed hour 'pairedDay' or 'supplement'.
 * `nextOpening` is the verse's next point, `hourCount` two-hour periods after this one.
 */
export function calculateNajia(dayCycleIndex, hourIndex) {
  const periodIndex = (dayCycleIndex % STEMS.length) * HOURS_PER_DAY + hourIndex;
  const nextOpening = findNextVerseOpening(periodIndex);

  const verseOpening = getVerseOpening(periodIndex);
  if (verseOpening) {
    const { pointCode, sourcePointCodes, step, stem } = verseOpening;
    const sourcePoints = sourcePointCodes.map((code) => ({ code, role: 'source' }));
    const points = [{ code: pointCode, role: 'open' }, ...sourcePoints];
    return { points, rule: 'verse', step, stem, nextOpening };
  }

  const pairedDayOpening = getPairedDayOpening(periodIndex);
  const rule = pairedDayOpening ? 'pairedDay' : 'supplement';
  const { pointCode, step, stem } = pairedDayOpening ?? getSupplementOpening(periodIndex);
  return { points: [{ code: pointCode, role: rule }], rule, step, stem, nextOpening };
}
