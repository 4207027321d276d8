import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadBody } from '../body/loadBody.js';
import { readGeneratedArchive, readGeneratedJson } from '../generatedFiles.js';
import { CACHE_DIRECTORY } from '../paths.js';
import {
  createCoursePolylines,
  createLandmarkMarkers,
  createPointMarkers,
  createVertexMarkers,
} from './annotations.js';
import { createCamera } from './camera.js';
import { createBodyMeshes } from './meshes.js';
import { parseView } from './parseView.js';
import { REGIONS } from './regions.js';
import { renderSheet } from './renderSheet.js';

const USAGE = `Usage: node App/content/review/render.js VIEW... [options]

Renders one labelled tile for each VIEW into one PNG. A VIEW is
  a region            ${Object.keys(REGIONS).join(' ')}
  a point or landmark LU9, or LU9:0.08 for an image 0.08 m wide
  a camera            x,y,z,azimuth,elevation,span[,clip] in metres and degrees

  --points LIST       point codes and meridian ids, comma-separated, or "all"
  --landmarks LIST    prefixes of landmark names, or "all"
  --courses LIST      meridian ids, or "all"
  --vertices          indices of the control vertices in the first VIEW
  --size PIXELS       tile size (default 800)
  --output PATH       default App/.cache/review.png`;

const OPTIONS = {
  points: { type: 'string' },
  landmarks: { type: 'string' },
  courses: { type: 'string' },
  vertices: { type: 'boolean' },
  size: { type: 'string', default: '800' },
  output: { type: 'string', default: path.join(CACHE_DIRECTORY, 'review.png') },
};
const MAX_TILE_SIZE_PX = 4000;

function findLocation(name) {
  return readGeneratedJson('placements.json')[name] ?? readGeneratedJson('landmarks.json')[name];
}

function createScene(options, firstCamera) {
  const annotate = (list, createAnnotations) => (list ? createAnnotations(list.split(',')) : []);
  const { fullEdge, fullTint } = readGeneratedArchive('skin-marks.bin').arrays;
  return {
    meshes: createBodyMeshes(loadBody(), { edge: fullEdge, tint: fullTint }),
    polylines: annotate(options.courses, createCoursePolylines),
    markers: [
      ...annotate(options.points, createPointMarkers),
      ...annotate(options.landmarks, createLandmarkMarkers),
      ...(options.vertices ? createVertexMarkers(loadBody('low').arrays, firstCamera) : []),
    ],
  };
}

async function runCommand() {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length === 0) throw new RangeError(USAGE);
  const tileSizePx = Number(options.size);
  if (!Number.isInteger(tileSizePx) || tileSizePx < 1 || tileSizePx > MAX_TILE_SIZE_PX) {
    throw new RangeError(`--size must be in [1, ${MAX_TILE_SIZE_PX}], received "${options.size}"`);
  }

  const views = positionals.map((text) => parseView(text, findLocation));
  const scene = createScene(options, createCamera(views[0], tileSizePx));
  fs.mkdirSync(path.dirname(options.output), { recursive: true });
  fs.writeFileSync(options.output, await renderSheet(views, scene, tileSizePx));
  console.log(options.output);
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
