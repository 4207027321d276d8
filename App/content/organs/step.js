import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'organs'),
    ...['camera.js', 'rasterize.js'].map((name) => path.join(CONTENT_DIRECTORY, 'review', name)),
    path.join(SOURCE_DIRECTORY, 'domain', 'anatomy'),
    path.join(SOURCE_DIRECTORY, 'domain', 'geometry'),
    ...['body-low.bin', 'placements.json'].map(getGeneratedPath),
  ],
  outputPaths: ['organs-full.bin', 'organs-low.bin', 'organ-thumbnails', 'pathways.bin'].map(
    getGeneratedPath,
  ),
  async run() {
    const { buildOrgans } = await import('./buildOrgans.js');
    await buildOrgans();
  },
};
