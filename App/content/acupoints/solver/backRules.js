import { SACRAL_FORAMINA, VERTEBRA_HEIGHTS_MM } from '../landmarks/boneLevels.js';
import { getEntry } from './getEntry.js';
import { createMark } from './guide.js';
import { METRES_PER_MM } from './skin.js';
import { getTrunkPoint, measureFromMidline } from './trunk.js';

const NEIGHBOURING_VERTEBRA_COUNT = 2;
const SPINE_REGION_NAMES_ZH = { C: '颈椎', T: '胸椎', L: '腰椎' };

function getBackPoint(context, { heightMm, lateralMm = 0 }) {
  return getTrunkPoint(context, 'posterior', lateralMm * METRES_PER_MM, heightMm * METRES_PER_MM);
}

function markVertebrae(context, primaryVertebra) {
  const vertebrae = Object.keys(VERTEBRA_HEIGHTS_MM);
  const primaryIndex = vertebrae.indexOf(primaryVertebra);
  return vertebrae
    .filter((_, index) => Math.abs(index - primaryIndex) <= NEIGHBOURING_VERTEBRA_COUNT)
    .map((vertebra) =>
      createMark(
        getBackPoint(context, { heightMm: VERTEBRA_HEIGHTS_MM[vertebra] }),
        { en: vertebra, zh: `第${vertebra.slice(1)}${SPINE_REGION_NAMES_ZH[vertebra[0]]}` },
        vertebra === primaryVertebra,
      ),
    );
}

function markSacralForamina(context, primaryNumber) {
  return Object.entries(SACRAL_FORAMINA).map(([number, foramen]) =>
    createMark(
      getBackPoint(context, foramen),
      { en: `Sacral foramen ${number}`, zh: `第${number}骶后孔` },
      Number(number) === primaryNumber,
    ),
  );
}

/** Level with the inferior border of the spinous process of `vertebra`, `lateralCun` from it. */
export function solveBack({ vertebra, lateralCun }, context) {
  const height = getEntry(VERTEBRA_HEIGHTS_MM, vertebra, 'vertebra') * METRES_PER_MM;
  return {
    ...measureFromMidline(context, 'posterior', lateralCun, () => height),
    marks: markVertebrae(context, vertebra),
  };
}

/**
 * In `sacralForamen`; or `lateralCun` from the midline, level with that foramen or with the
 * landmark `level`.
 */
export function solveSacrum({ sacralForamen, level, lateralCun }, context) {
  const levelPoint = level
    ? context.resolve(level)
    : getBackPoint(context, getEntry(SACRAL_FORAMINA, sacralForamen, 'sacral foramen'));
  const marks = level ? [context.markReference(level)] : markSacralForamina(context, sacralForamen);
  if (!lateralCun) return { point: levelPoint, marks };
  return {
    ...measureFromMidline(context, 'posterior', lateralCun, () => levelPoint.position.y),
    marks,
  };
}
