import { writeGeneratedJson } from '../generatedFiles.js';
import { LANDMARKS } from './landmarks/index.js';
import { ACUPOINTS } from './points/index.js';
import { serializeGuide, serializeSkinPoint } from './serialize.js';
import { getSolver } from './solvePlacement.js';

function createTable(keys, getValue) {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)]));
}

export function buildAcupoints() {
  const { solveAcupoint, resolve } = getSolver();
  const codes = ACUPOINTS.map(({ code }) => code);

  function getPlacement(code) {
    const { position, normal } = serializeSkinPoint(solveAcupoint(code).point);
    return { position, normal, isMidline: position[0] === 0 };
  }

  writeGeneratedJson('placements.json', createTable(codes, getPlacement));
  writeGeneratedJson(
    'guides.json',
    createTable(codes, (code) => serializeGuide(solveAcupoint(code))),
  );
  writeGeneratedJson(
    'landmarks.json',
    createTable(Object.keys(LANDMARKS), (name) => serializeSkinPoint(resolve(name))),
  );
}
