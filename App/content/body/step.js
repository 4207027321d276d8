import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'body'),
    path.join(SOURCE_DIRECTORY, 'domain', 'binary'),
  ],
  outputPaths: ['body-full.bin', 'body-low.bin'].map(getGeneratedPath),
  async run() {
    const { buildBody } = await import('./buildBody.js');
    buildBody();
  },
};
