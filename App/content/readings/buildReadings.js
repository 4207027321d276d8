import { loadEdition, prepareEditions } from '../classics/editions/index.js';
import { writeGeneratedJson } from '../generatedFiles.js';
import { createReadings } from './createReadings.js';
import { READING_DEFINITIONS } from './definitions.js';

export async function buildReadings() {
  const { isAvailable } = await prepareEditions();
  const edition = isAvailable ? loadEdition('suwen') : null;
  writeGeneratedJson('readings.json', createReadings(READING_DEFINITIONS, edition));
}
