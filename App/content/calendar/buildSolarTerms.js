import { SolarTerm } from 'tyme4ts';
import {
  encodeSolarTerm,
  FIRST_TABLE_YEAR,
  LAST_TABLE_YEAR,
  TERMS_PER_YEAR,
} from '../../src/domain/calendar/solarTermEncoding.js';
import { writeGeneratedJson } from '../generatedFiles.js';

const UNIX_EPOCH_JULIAN_DATE = 2440587.5;
const BEIJING_OFFSET_DAYS = 8 / 24;
const MS_PER_DAY = 86_400_000;

/** tyme4ts counts terms from the previous year's 冬至, and gives Julian dates in Beijing time. */
function computeSolarTermInstant(year, termIndex) {
  const term = SolarTerm.fromIndex(year, termIndex + 1);
  const julianDate = term.getJulianDay().getDay();
  return (julianDate - BEIJING_OFFSET_DAYS - UNIX_EPOCH_JULIAN_DATE) * MS_PER_DAY;
}

export function buildSolarTerms() {
  const entries = [];
  for (let year = FIRST_TABLE_YEAR; year <= LAST_TABLE_YEAR; year += 1) {
    for (let termIndex = 0; termIndex < TERMS_PER_YEAR; termIndex += 1) {
      entries.push(encodeSolarTerm(computeSolarTermInstant(year, termIndex), entries.length));
    }
  }
  writeGeneratedJson('solar-terms.json', { packedTable: entries.join('') });
}
