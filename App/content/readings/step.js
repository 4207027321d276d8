import path from 'node:path';
import { EDITION_FILE_PATHS } from '../classics/editions/editionSource.js';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'readings'),
    path.join(CONTENT_DIRECTORY, 'classics', 'editions'),
    path.join(SOURCE_DIRECTORY, 'domain', 'classics', 'omissions.js'),
    path.join(SOURCE_DIRECTORY, 'domain', 'yunqi', 'readingIds.js'),
    ...EDITION_FILE_PATHS,
  ],
  outputPaths: [getGeneratedPath('readings.json'), ...EDITION_FILE_PATHS],
  async run() {
    const { buildReadings } = await import('./buildReadings.js');
    await buildReadings();
  },
};
