import path from 'node:path';
import { getGeneratedPath } from '../generatedFiles.js';
import { listFiles } from '../listFiles.js';
import { CONTENT_DIRECTORY, GENERATED_DIRECTORY, SOURCE_DIRECTORY } from '../paths.js';

const interfacePaths = [SOURCE_DIRECTORY, getGeneratedPath('atlas.json')];
const contentPaths = listFiles(GENERATED_DIRECTORY).filter((file) => file.endsWith('.json'));

export const step = {
  inputPaths: [path.join(CONTENT_DIRECTORY, 'fonts'), ...interfacePaths, ...contentPaths],
  outputPaths: [getGeneratedPath('fonts')],
  async run() {
    const { buildFonts } = await import('./buildFonts.js');
    await buildFonts({ interfacePaths, contentPaths });
  },
};
