import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'calendar'),
    path.join(SOURCE_DIRECTORY, 'domain/calendar/solarTermEncoding.js'),
  ],
  outputPaths: [getGeneratedPath('solar-terms.json')],
  async run() {
    const { buildSolarTerms } = await import('./buildSolarTerms.js');
    buildSolarTerms();
  },
};
