import { solvePlacement } from '../acupoints/solvePlacement.js';
import { mirrorVector, toRoundedArray } from '../body/vectors.js';
import { readGeneratedJson, writeGeneratedJson } from '../generatedFiles.js';
import { REGULAR_ROUTES } from './regularRoutes.js';
import { createKnot, solvePath } from './solvePath.js';
import { isOnMidline } from './spans.js';
import { VESSEL_ROUTES } from './vesselRoutes.js';

function resolveStep(step, placements) {
  if (typeof step === 'string') return createKnot(step, placements[step]);
  if (!step.opposite) return createKnot(JSON.stringify(step), solvePlacement(step));
  const { position, normal } = resolveStep(step.opposite, placements);
  const name = `opposite ${step.opposite}`;
  return { name, position: mirrorVector(position), normal: mirrorVector(normal) };
}

function solveRoute(skin, { through, corners = [] }, placements) {
  const knots = through.map((step) => ({
    ...resolveStep(step, placements),
    isCorner: corners.includes(step),
  }));
  const samples = solvePath(skin, knots);
  return {
    positions: samples.map(({ position }) => toRoundedArray(position)),
    normals: samples.map(({ normal }) => toRoundedArray(normal)),
    isMirrored: !knots.every(isOnMidline),
  };
}

export function buildCourses(skin) {
  const placements = readGeneratedJson('placements.json');
  const courseEntries = Object.entries({ ...REGULAR_ROUTES, ...VESSEL_ROUTES }).map(
    ([meridianId, routes]) => [
      meridianId,
      routes.map((route) => solveRoute(skin, route, placements)),
    ],
  );
  writeGeneratedJson('courses.json', Object.fromEntries(courseEntries));
}
