import { ELEMENTS } from './elements';

export const STRENGTHS = ['excess', 'deficient'];
export const GUEST_MOVEMENT_ORDERS = ['suwen', 'leijingTuyi'];

const FIRST_STEM_ELEMENT_INDEX = ELEMENTS.indexOf('earth');

/** 岁运. 甲 and 己 give earth, and each later stem the next element; yang stems give excess. */
export function getAnnualMovement(stemIndex) {
  return {
    element: ELEMENTS[(FIRST_STEM_ELEMENT_INDEX + stemIndex) % ELEMENTS.length],
    strength: STRENGTHS[stemIndex % 2],
  };
}

function getAlternatingStrength(annualMovement, stepCount) {
  return STRENGTHS[(STRENGTHS.indexOf(annualMovement.strength) + stepCount) % 2];
}

/** 主运. Wood to water in every year; 太 and 少 alternate outward from the annual movement. */
export function getHostMovements(annualMovement) {
  const annualIndex = ELEMENTS.indexOf(annualMovement.element);
  return ELEMENTS.map((element, index) => ({
    element,
    strength: getAlternatingStrength(annualMovement, Math.abs(index - annualIndex)),
  }));
}

/**
 * 客运, starting from the annual movement. With `order` 'suwen' each element keeps its host
 * strength; with 'leijingTuyi' the strength alternates at every step.
 */
export function getGuestMovements(annualMovement, order) {
  const hostMovements = getHostMovements(annualMovement);
  const annualIndex = ELEMENTS.indexOf(annualMovement.element);
  const rotated = [...hostMovements.slice(annualIndex), ...hostMovements.slice(0, annualIndex)];
  if (order === 'suwen') return rotated;
  return rotated.map(({ element }, index) => ({
    element,
    strength: getAlternatingStrength(annualMovement, index),
  }));
}
