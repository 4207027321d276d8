import { loadBody } from '../body/loadBody.js';
import { ACUPOINTS } from './points/index.js';
import { serializeSkinPoint } from './serialize.js';
import { createSolver } from './solver/createSolver.js';

let solver;

/** Returns the solver for the generated body and all points, created on first use. */
export function getSolver() {
  solver ??= createSolver(loadBody(), ACUPOINTS);
  return solver;
}

/** Returns the left-side or midline `{ position, normal }` of `rule`, as `[x, y, z]` arrays. */
export function solvePlacement(rule) {
  return serializeSkinPoint(getSolver().solveRule(rule).point);
}
