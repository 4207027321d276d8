import {
  getHalfYearReadingId,
  getMovementReadingId,
  getOverviewReadingId,
  getSitianClauseReadingId,
  getStepReadingId,
  getYearNameReadingId,
} from './readingIds';

/**
 * Returns the 素问 readings of a year. Each is `{ chapterNumber, summary: { en, zh }, passage }`,
 * where `passage` is `{ original, simplified }`, or null in a build without the editions.
 * `sitianClause` and `balancedName` are undefined in a year that they do not concern.
 */
export function getYearReadings({ annualMovement, sitian, zaiquan, sixSteps, balanceConditions }) {
  const readings = require('../../../generated/readings.json');
  const balancedMovement = { element: annualMovement.element, strength: 'balanced' };
  return {
    movement: readings[getMovementReadingId(annualMovement)],
    sitianClause: readings[getSitianClauseReadingId(annualMovement, sitian)],
    yearName: readings[getYearNameReadingId(annualMovement)],
    balancedName:
      balanceConditions.length > 0 ? readings[getYearNameReadingId(balancedMovement)] : undefined,
    sitian: readings[getHalfYearReadingId('sitian', sitian)],
    zaiquan: readings[getHalfYearReadingId('zaiquan', zaiquan)],
    overview: readings[getOverviewReadingId(sitian)],
    steps: sixSteps.map((_, index) => readings[getStepReadingId(sitian, index)]),
  };
}
