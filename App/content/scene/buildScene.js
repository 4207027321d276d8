import { loadBody } from '../body/loadBody.js';
import { readGeneratedJson, writeGeneratedArchive } from '../generatedFiles.js';
import { fitBodySpheres } from './bodySpheres.js';
import { buildMarkers } from './markers.js';
import { buildMeridianLines } from './meridianLines.js';
import { getRegionViewpoints } from './regions.js';

export function buildScene() {
  const body = loadBody('full');
  const { points, meridians } = readGeneratedJson('atlas.json');

  writeGeneratedArchive(
    'scene-lines.bin',
    buildMeridianLines(meridians, readGeneratedJson('courses.json')),
  );

  const { markers, arrays } = buildMarkers(points, body);
  writeGeneratedArchive('scene-layout.bin', {
    metadata: { markers, regions: getRegionViewpoints(body.joints) },
    arrays: { ...arrays, bodySpheres: fitBodySpheres(loadBody('low')) },
  });
}
