import { getPoints } from '../atlas';
import { ELEMENTS } from '../yunqi';

export const FIVE_SHU_TYPES = ['well', 'spring', 'stream', 'river', 'sea'];

let pointCodesByMeridian;

function indexPoints() {
  const index = {};
  for (const point of getPoints()) {
    for (const { type, meridianId } of point.categories) {
      index[meridianId] ??= {};
      index[meridianId][type] = point.code;
      if (FIVE_SHU_TYPES.includes(type)) index[meridianId][point.fiveElement] = point.code;
    }
  }
  return index;
}

/** Returns the code of a meridian's point by category ('well', 'source') or element ('wood'). */
export function getMeridianPointCode(meridianId, categoryOrElement) {
  pointCodesByMeridian ??= indexPoints();
  return pointCodesByMeridian[meridianId][categoryOrElement];
}

export function getStemElement(stemIndex) {
  return ELEMENTS[Math.floor(stemIndex / 2)];
}

export function getChildElement(element) {
  return ELEMENTS[(ELEMENTS.indexOf(element) + 1) % ELEMENTS.length];
}

export function getMotherElement(element) {
  return ELEMENTS.at(ELEMENTS.indexOf(element) - 1);
}
