import { LANDMARKS } from '../landmarks/index.js';
import { solveBack, solveSacrum } from './backRules.js';
import { createDirectionLookup } from './directions.js';
import { solveAbdomen, solveChest, solveMidaxillary } from './frontRules.js';
import { getEntry } from './getEntry.js';
import { createMark } from './guide.js';
import {
  solveAdjacent,
  solveBetween,
  solveIntersection,
  solveLandmark,
  solveNail,
  solveOffset,
} from './landmarkRules.js';
import { solveSegment, solveSegmentFraction } from './limbRules.js';
import { measureCunLength } from './measureCunLength.js';
import { solveScalp } from './scalpRules.js';
import { createSkin, METRES_PER_MM } from './skin.js';
import { getTrunkPoint } from './trunk.js';

const RULE_SOLVERS = {
  landmark: solveLandmark,
  adjacent: solveAdjacent,
  between: solveBetween,
  intersection: solveIntersection,
  offset: solveOffset,
  nail: solveNail,
  segment: solveSegment,
  segmentFraction: solveSegmentFraction,
  chest: solveChest,
  midaxillary: solveMidaxillary,
  abdomen: solveAbdomen,
  back: solveBack,
  sacrum: solveSacrum,
  scalp: solveScalp,
};

function memoize(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}

/**
 * Returns a solver for placement rules on `body`. A rule refers to landmarks by name and to the
 * records of `acupoints` by code. A solution is `{ point, rulers, marks }`: the skin point, and the
 * measurement that found it.
 */
export function createSolver(body, acupoints) {
  const acupointsByCode = new Map(acupoints.map((acupoint) => [acupoint.code, acupoint]));
  const pendingCodes = new Set();
  const context = {
    skin: createSkin(body),
    joints: body.joints,
    getDirection: createDirectionLookup(body.joints),
    getCunLength: memoize((scaleName) => measureCunLength(scaleName, context)),
    resolve,
    markReference,
  };

  function solveRule(rule) {
    return { rulers: [], ...getEntry(RULE_SOLVERS, rule.type, 'rule type')(rule, context) };
  }

  const solveAcupoint = memoize((code) => {
    if (pendingCodes.has(code)) throw new RangeError(`circular reference to ${code}`);
    pendingCodes.add(code);
    try {
      return solveRule(acupointsByCode.get(code).placement);
    } catch (error) {
      throw new Error(`placement of ${code}: ${error.message}`, { cause: error });
    } finally {
      pendingCodes.delete(code);
    }
  });

  /** Returns the skin point of `reference`, a point code or a landmark name. */
  function resolve(reference) {
    if (acupointsByCode.has(reference)) return solveAcupoint(reference).point;
    const { vertexIndex, heightMm, aspect } = getEntry(LANDMARKS, reference, 'landmark or point');
    return heightMm
      ? getTrunkPoint(context, aspect, 0, heightMm * METRES_PER_MM)
      : context.skin.getVertex(vertexIndex);
  }

  function markReference(reference) {
    const skinPoint = resolve(reference);
    const acupoint = acupointsByCode.get(reference);
    const { en, zh } = acupoint ? { en: acupoint.code, zh: acupoint.nameZh } : LANDMARKS[reference];
    return createMark(skinPoint, { en, zh });
  }

  return { solveRule, solveAcupoint, resolve, getCunLength: context.getCunLength };
}
