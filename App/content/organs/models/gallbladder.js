import { uniteShapes } from '../fields/operations.js';
import { createCutTube, createTube } from '../fields/tubes.js';

const DUCT_COLOR = '#8FA956';

/** From the fundus to the neck. */
const GALLBLADDER = [
  [-52, 1135, 70, 12.5],
  [-50, 1143, 58, 12],
  [-45, 1152, 46, 8.5],
  [-39, 1160, 39, 5.5],
  [-32, 1163, 38, 3.6],
];
const CYSTIC_DUCT = [
  [-35, 1162.5, 38, 3],
  [-28, 1164, 37, 2.4],
  [-24, 1162, 34, 2.2],
  [-20, 1156, 30, 2.2],
];
const HEPATIC_DUCTS = [
  [
    [-19, 1172, 32, 2.6],
    [-24, 1179, 33, 2.4],
    [-32, 1184, 33, 2.3],
  ],
  [
    [-19, 1172, 32, 2.6],
    [-13, 1179, 35, 2.4],
    [-5, 1183, 38, 2.3],
  ],
];
const BILE_DUCT = [
  [-19, 1172, 32, 2.7],
  [-20, 1154, 29, 2.9],
  [-24, 1134, 22, 2.9],
  [-32, 1117, 18, 2.7],
  [-41, 1110, 18, 2.5],
];

export function createGallbladderParts() {
  const ducts = uniteShapes(
    [createTube(CYSTIC_DUCT), createTube(BILE_DUCT), ...HEPATIC_DUCTS.map(createCutTube)],
    1.5,
  );
  return [
    {
      name: 'body',
      structure: 'gallbladder',
      shape: createTube(GALLBLADDER),
      spacing: 1,
      mottling: 0.06,
      tints: [{ shape: ducts, color: DUCT_COLOR, width: 18, strength: 1 }],
    },
    { name: 'bileDucts', shape: ducts, spacing: 0.8, color: DUCT_COLOR },
  ];
}
