import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { CONTENT_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

export const step = {
  inputPaths: [
    path.join(CONTENT_DIRECTORY, 'atlas'),
    path.join(CONTENT_DIRECTORY, 'acupoints', 'points'),
    path.join(CONTENT_DIRECTORY, 'acupoints', 'descriptions'),
    path.join(CONTENT_DIRECTORY, 'meridians', 'definitions.js'),
    path.join(CONTENT_DIRECTORY, 'meridians', 'descriptions.js'),
    path.join(SOURCE_DIRECTORY, 'domain', 'atlas', 'searchText.js'),
    getGeneratedPath('placements.json'),
  ],
  outputPaths: ['atlas.json', 'atlas-texts.json', 'search-index.json'].map(getGeneratedPath),
  async run() {
    const { buildAtlas } = await import('./buildAtlas.js');
    buildAtlas();
  },
};
