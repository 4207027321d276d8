import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'scene'),
    path.join(SOURCE_DIRECTORY, 'domain', 'geometry'),
    ...['body-full.bin', 'body-low.bin', 'atlas.json', 'courses.json'].map(getGeneratedPath),
  ],
  outputPaths: ['scene-lines.bin', 'scene-layout.bin'].map(getGeneratedPath),
  async run() {
    const { buildScene } = await import('./buildScene.js');
    buildScene();
  },
};
