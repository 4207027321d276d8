import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [path.join(CONTENT_DIRECTORY, 'acupoints'), getGeneratedPath('body-full.bin')],
  outputPaths: ['placements.json', 'landmarks.json', 'guides.json'].map(getGeneratedPath),
  async run() {
    const { buildAcupoints } = await import('./buildAcupoints.js');
    buildAcupoints();
  },
};
