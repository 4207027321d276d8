import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    ...['meridians', 'acupoints'].map((name) => path.join(CONTENT_DIRECTORY, name)),
    ...['body-full.bin', 'placements.json', 'landmarks.json'].map(getGeneratedPath),
  ],
  outputPaths: ['courses.json', 'skin-marks.bin'].map(getGeneratedPath),
  async run() {
    const { buildMeridians } = await import('./buildMeridians.js');
    buildMeridians();
  },
};
