import {
  getHalfYearReadingId,
  getMovementReadingId,
  getOverviewReadingId,
  getSitianClauseReadingId,
  getStepReadingId,
  getYearNameReadingId,
} from '../../src/domain/yunqi/readingIds.js';
import {
  extractHalfYearPassage,
  extractMovementPassage,
  extractOverviewPassage,
  extractSitianClause,
  extractStepPassage,
  extractYearNamePassage,
} from './extractPassages.js';
import { ANNUAL_MOVEMENT_SUMMARIES, SITIAN_CLAUSE_SUMMARIES } from './summaries/annualMovements.js';
import { SITIAN_SUMMARIES, ZAIQUAN_SUMMARIES } from './summaries/halfYears.js';
import { STEP_SUMMARIES } from './summaries/steps.js';
import { YEAR_NAME_SUMMARIES } from './summaries/yearNames.js';

function flattenByMovement(entriesByElement) {
  return Object.entries(entriesByElement).flatMap(([element, entriesByStrength]) =>
    Object.entries(entriesByStrength).map(([strength, entry]) => [{ element, strength }, entry]),
  );
}

const MOVEMENT_DEFINITIONS = flattenByMovement(ANNUAL_MOVEMENT_SUMMARIES).map(
  ([movement, summary]) => ({
    id: getMovementReadingId(movement),
    chapterNumber: 69,
    summary,
    extractPassage: (text) => extractMovementPassage(text, movement),
  }),
);

const SITIAN_CLAUSE_DEFINITIONS = SITIAN_CLAUSE_SUMMARIES.flatMap(
  ({ movement, sitianIds, ...summary }) =>
    sitianIds.map((sitian) => ({
      id: getSitianClauseReadingId(movement, sitian),
      chapterNumber: 69,
      summary,
      extractPassage: (text) => extractSitianClause(text, movement, sitian),
    })),
);

const YEAR_NAME_DEFINITIONS = flattenByMovement(YEAR_NAME_SUMMARIES).map(
  ([movement, { heading, ...summary }]) => ({
    id: getYearNameReadingId(movement),
    chapterNumber: 70,
    summary,
    extractPassage: (text) => extractYearNamePassage(text, heading),
  }),
);

const STEP_DEFINITIONS = Object.entries(STEP_SUMMARIES).flatMap(([sitian, { overview, steps }]) => [
  {
    id: getOverviewReadingId(sitian),
    chapterNumber: 71,
    summary: overview,
    extractPassage: (text) => extractOverviewPassage(text, sitian),
  },
  ...steps.map((summary, stepIndex) => ({
    id: getStepReadingId(sitian, stepIndex),
    chapterNumber: 71,
    summary,
    extractPassage: (text) => extractStepPassage(text, sitian, stepIndex),
  })),
]);

function createHalfYearDefinitions(role, summariesByQi) {
  return Object.entries(summariesByQi).map(([qi, summary]) => ({
    id: getHalfYearReadingId(role, qi),
    chapterNumber: 74,
    summary,
    extractPassage: (text) => extractHalfYearPassage(text, role, qi),
  }));
}

/** `{ id, chapterNumber, summary, extractPassage(chapterText) }` for every reading. */
export const READING_DEFINITIONS = [
  ...MOVEMENT_DEFINITIONS,
  ...SITIAN_CLAUSE_DEFINITIONS,
  ...YEAR_NAME_DEFINITIONS,
  ...STEP_DEFINITIONS,
  ...createHalfYearDefinitions('sitian', SITIAN_SUMMARIES),
  ...createHalfYearDefinitions('zaiquan', ZAIQUAN_SUMMARIES),
];
