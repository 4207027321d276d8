import path from 'node:path';
import { CONTENT_DIRECTORY, GENERATED_DIRECTORY } from '../paths.js';
import { EDITION_FILE_PATHS } from './editions/editionSource.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'classics'),
    path.join(CONTENT_DIRECTORY, 'acupoints', 'points'),
    ...EDITION_FILE_PATHS,
  ],
  outputPaths: [path.join(GENERATED_DIRECTORY, 'classics', 'status.json'), ...EDITION_FILE_PATHS],
  async run() {
    const { buildClassics } = await import('./buildClassics.js');
    await buildClassics();
  },
};
