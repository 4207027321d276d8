import { intersectShapes, subtractShape, uniteShapes } from '../fields/operations.js';
import { createEllipsoid, createHalfSpace } from '../fields/primitives.js';
import { createTube, resampleCenterline } from '../fields/tubes.js';
import { growCoils } from './growCoils.js';

const RADIUS = 10.5;
const NODE_SPACING = 8;
const NODE_COUNT = 335;

const DUODENUM = [
  [-25, 1147, 48, 9.5],
  [-37, 1143, 31, 10.5],
  [-49, 1126, 19, 10.5],
  [-50, 1098, 20, 10.5],
  [-34, 1078, 28, 10.5],
  [-6, 1080, 32, 10],
  [16, 1094, 33, 10],
  [34, 1088, 33, 10],
  [40, 1066, 38, 10],
];
const TERMINAL_ILEUM = [
  [-52, 965, 36, 10],
  [-64, 972, 28, 9],
  [-78, 978, 20, 8],
];

/** A zigzag from the duodenum to the ileum, which the coils grow from. */
const SEED_PATH = [
  DUODENUM.at(-1).slice(0, 3),
  [66, 1045, 56],
  [0, 1048, 68],
  [-56, 1036, 54],
  [0, 1014, 40],
  [66, 1000, 58],
  [0, 985, 70],
  [-30, 975, 50],
  [44, 958, 54],
  [20, 916, 44],
  [-36, 924, 46],
  TERMINAL_ILEUM[0].slice(0, 3),
];

function createPeritonealCavity(obstacles) {
  const abdomen = uniteShapes(
    [
      createEllipsoid({ center: [6, 1020, 44], radii: [100, 72, 46] }),
      createEllipsoid({ center: [2, 958, 38], radii: [86, 62, 44] }),
    ],
    20,
  );
  const posteriorWall = createHalfSpace({ point: [0, 1000, 20], normal: [0, 0, -1] });
  return subtractShape(intersectShapes(abdomen, posteriorWall, 8), obstacles, 4);
}

/** `obstacles` is the shape of everything that the coils must stay out of. */
export function createSmallIntestineParts({ obstacles }) {
  const coils = growCoils({
    seedPoints: resampleCenterline(
      SEED_PATH.map((point) => [...point, RADIUS]),
      NODE_SPACING,
    ),
    container: createPeritonealCavity(uniteShapes([obstacles, createTube(DUODENUM.slice(0, -2))])),
    radius: RADIUS,
    nodeSpacing: NODE_SPACING,
    nodeCount: NODE_COUNT,
  });
  return [
    {
      name: 'tube',
      structure: 'smallIntestine',
      shape: createTube([...DUODENUM.slice(0, -1), ...coils, ...TERMINAL_ILEUM.slice(1)]),
      spacing: 1.8,
      mottling: 0.05,
    },
  ];
}
