import {
  HALF_YEAR_ROLES,
  QI_ELEMENTS,
  QI_START_TERMS,
  YEAR_TERM_NAMES,
} from '../../../domain/yunqi';
import { FONT_FAMILIES } from '../../../theme';
import { getMovementKey, getQiKey } from '../useYunqiText';
import { TERM_ANGLE } from './wheelGeometry';

/** Font sizes as fractions of the outer radius. */
const FONT_FRACTIONS = { guestQi: 0.066, hostQi: 0.06, guestMovement: 0.056, hostMovement: 0.056 };
/** A small wheel enlarges its labels towards LEGIBLE_FONT_SIZE, as far as its rings allow. */
const LEGIBLE_FONT_SIZE = 10;
const MAX_FONT_FRACTION = 0.08;
const CHINESE_FONT_SCALE = 1.14;
const FIRST_LINE_SCALE = 0.94;
const SECOND_LINE_SCALE = 0.86;

function getQiContent(qi, role) {
  const roleKey = HALF_YEAR_ROLES.includes(role) ? `role.${role}` : undefined;
  return { element: QI_ELEMENTS[qi], nameKey: getQiKey(qi), shortKey: getQiKey(qi), roleKey };
}

function getMovementContent(movement) {
  return {
    element: movement.element,
    nameKey: getMovementKey('tone', movement),
    shortKey: getMovementKey('shortTone', movement),
  };
}

/** Returns the element and the locale keys of step `stepIndex` of ring `ringId`. */
export function getSegmentContent(result, ringId, stepIndex) {
  const qiStep = result.sixSteps[stepIndex];
  if (ringId === 'guestQi') return getQiContent(qiStep.qi, qiStep.role);
  if (ringId === 'hostQi') return getQiContent(qiStep.hostQi);
  const movements = ringId === 'guestMovement' ? result.guestSteps : result.hostSteps;
  return getMovementContent(movements[stepIndex]);
}

/** Returns the one or two lines, as `{ text, fontFamily, fontSize }`, that label a segment. */
export function createSegmentLines({ shortKey, roleKey }, ringId, layout, yunqiText) {
  const { t, isChinese, getChinese } = yunqiText;
  const minFontSize = Math.min(LEGIBLE_FONT_SIZE, MAX_FONT_FRACTION * layout.outerRadius);
  const fontSize = Math.max(minFontSize, FONT_FRACTIONS[ringId] * layout.outerRadius);
  const keys = roleKey ? [shortKey, roleKey] : [shortKey];
  const chineseLine = { text: keys.map(getChinese).join(' · '), fontFamily: FONT_FAMILIES.serif };

  if (isChinese) return [{ ...chineseLine, fontSize: fontSize * CHINESE_FONT_SCALE }];
  const englishNames = keys.map((key) => t(key));
  const fontFamily = FONT_FAMILIES.medium;
  if (layout.isDetailed) {
    return [
      { text: englishNames.join(' · '), fontFamily, fontSize: fontSize * FIRST_LINE_SCALE },
      { ...chineseLine, fontSize: fontSize * SECOND_LINE_SCALE },
    ];
  }
  return englishNames.map((text) => ({ text, fontFamily, fontSize }));
}

/** Splits a name of several words at the space nearest its middle. */
function splitIntoTwoLines(name) {
  const getDistanceFromMiddle = (index) => Math.abs(index - (name.length - 1) / 2);
  const [splitIndex] = [...name.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((a, b) => getDistanceFromMiddle(a) - getDistanceFromMiddle(b));
  return [name.slice(0, splitIndex), name.slice(splitIndex + 1)];
}

/** Returns the 24 terms with their label lines. A small English wheel names every second term. */
export function createTermLabels(layout, { t, isChinese }) {
  const labelInterval = isChinese || layout.isDetailed ? 1 : 2;
  const halfAngle = (labelInterval * TERM_ANGLE) / 2;
  return YEAR_TERM_NAMES.map((name, index) => {
    const isStepStart = QI_START_TERMS.includes(name);
    const [regularFamily, strongFamily] = isChinese
      ? [FONT_FAMILIES.serif, FONT_FAMILIES.serifSemibold]
      : [FONT_FAMILIES.regular, FONT_FAMILIES.semibold];
    const fontFamily = isStepStart ? strongFamily : regularFamily;
    const texts = isChinese ? [name] : splitIntoTwoLines(t(`calendar:solarTerm.${name}`));
    const angle = index * TERM_ANGLE;
    return {
      id: `term-${index}`,
      isStepStart,
      angle,
      startAngle: angle - halfAngle,
      endAngle: angle + halfAngle,
      lines:
        index % labelInterval === 0
          ? texts.map((text) => ({ text, fontFamily, fontSize: layout.termFontSize }))
          : [],
    };
  });
}
