import { Vector3 } from 'three';
import { CUN_SCALES } from '../cunScales.js';
import { CHEST_COLUMNS_CUN, CLAVICLE_LEVELS, INTERCOSTAL_SPACES } from '../landmarks/boneLevels.js';
import { getSignedOffsetCun } from './directions.js';
import { getEntry } from './getEntry.js';
import { createMark, createRuler } from './guide.js';
import { interpolate } from './interpolate.js';
import { measureAlongSkin } from './landmarkRules.js';
import { METRES_PER_MM } from './skin.js';
import { getTrunkPoint, measureFromMidline } from './trunk.js';

/** Marks each of `spaces`, an array of `[number, space]`, at `getPoint(space)`. */
function markIntercostalSpaces(spaces, primaryNumber, getPoint) {
  return spaces.map(([number, space]) =>
    createMark(
      getPoint(space),
      { en: `Intercostal space ${number}`, zh: `第${number}肋间隙` },
      Number(number) === primaryNumber,
    ),
  );
}

function getNeighbouringSpaces(number) {
  return Object.entries(INTERCOSTAL_SPACES).filter(([other]) => Math.abs(other - number) <= 1);
}

/** In `intercostalSpace`, or at a `level` of the clavicle, `lateralCun` from the midline. */
export function solveChest({ intercostalSpace, level, lateralCun = 0 }, context) {
  const row = level
    ? getEntry(CLAVICLE_LEVELS, level, 'chest level')
    : getEntry(INTERCOSTAL_SPACES, intercostalSpace, 'intercostal space');
  const getHeight = ({ heightsMm }, cun) =>
    interpolate(CHEST_COLUMNS_CUN, heightsMm, cun) * METRES_PER_MM;
  const measurement = measureFromMidline(context, 'anterior', lateralCun, (cun) =>
    getHeight(row, cun),
  );
  // Marks are 1 cun medial to the point: in view with it, and clear of its marker.
  const markCun = Math.max(0, lateralCun - 1);
  const markX = markCun * context.getCunLength('chestWidth');
  const getMarkPoint = (other) =>
    getTrunkPoint(context, 'anterior', markX, getHeight(other, markCun));
  const marks = level
    ? [createMark(getMarkPoint(row), { en: row.en, zh: row.zh })]
    : markIntercostalSpaces(
        getNeighbouringSpaces(intercostalSpace),
        intercostalSpace,
        getMarkPoint,
      );
  return { ...measurement, marks };
}

/** In `intercostalSpace`, on the midaxillary line or `anteriorCun` in front of it. */
export function solveMidaxillary({ intercostalSpace, anteriorCun }, context) {
  const lateral = context.getDirection('lateral');
  const { z } = context.resolve('midaxillaryLine').position;
  const getLinePoint = ({ midaxillaryHeightMm }) =>
    context.skin.castOutward(new Vector3(0, midaxillaryHeightMm * METRES_PER_MM, z), lateral);
  const spaces = Object.entries(INTERCOSTAL_SPACES).filter(
    ([, space]) => space.midaxillaryHeightMm,
  );
  const linePoint = getLinePoint(
    getEntry(Object.fromEntries(spaces), intercostalSpace, 'midaxillary intercostal space'),
  );
  const marks = markIntercostalSpaces(spaces, intercostalSpace, getLinePoint);
  if (!anteriorCun) return { point: linePoint, marks };

  const measurement = measureAlongSkin(context, {
    start: linePoint.position,
    heading: context.getDirection('anterior'),
    projection: lateral,
    cun: anteriorCun,
    scale: 'chestWidth',
  });
  return { ...measurement, marks };
}

/**
 * `offsetCun` above or below `origin`, or level with it; and `lateralCun` from the midline, or
 * `medialMm` from the landmark `medialTo`.
 */
export function solveAbdomen(rule, context) {
  const { origin, offsetCun = 0, lateralCun, medialTo, medialMm } = rule;
  const sign = Math.sign(getSignedOffsetCun(rule));
  const scale = origin === 'umbilicus' && sign < 0 ? 'lowerAbdomen' : 'upperAbdomen';
  const originHeight = context.resolve(origin).position.y;
  const getHeight = (cun) => originHeight + sign * cun * context.getCunLength(scale);
  const getMidlinePoint = (cun) => getTrunkPoint(context, 'anterior', 0, getHeight(cun));
  const height = getHeight(offsetCun);
  const heightRulers = offsetCun
    ? [createRuler(getMidlinePoint, offsetCun, CUN_SCALES[scale].cun)]
    : [];

  if (medialTo) {
    const x = context.resolve(medialTo).position.x - medialMm * METRES_PER_MM;
    return {
      point: getTrunkPoint(context, 'anterior', x, height),
      rulers: heightRulers,
      marks: [origin, medialTo].map(context.markReference),
    };
  }
  const { point, rulers } = measureFromMidline(context, 'anterior', lateralCun, () => height);
  return { point, rulers: [...heightRulers, ...rulers], marks: [context.markReference(origin)] };
}
