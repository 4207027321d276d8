import {
  bendShape,
  intersectShapes,
  offsetShape,
  subtractShape,
  uniteSequence,
  uniteShapes,
} from '../fields/operations.js';
import {
  createEllipsoid,
  createHalfSpace,
  createOvoid,
  createRoundCone,
  toVector,
} from '../fields/primitives.js';
import { createCutTube, createTube, resampleCenterline } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';

const LEFT = 1;
const RIGHT = -1;
const FISSURE_BLEND = 4;
const RING_SPACING = 7;
const RING_GAP_COLOR = '#C08F8A';

const TRACHEA = [
  [0, 1362, -16, 8.5],
  [0, 1404, -8, 8.5],
  [0, 1434, -2, 8.5],
  [0, 1462, 0, 8.5],
];
const MAIN_BRONCHI = [
  [
    [0, 1364, -16, 7],
    [16, 1349, -20, 6],
    [34, 1340, -25, 5.5],
    [52, 1330, -30, 5],
  ],
  [
    [0, 1364, -16, 7.5],
    [-14, 1350, -20, 6.5],
    [-30, 1338, -26, 6],
    [-48, 1324, -32, 5],
  ],
];
const LOBAR_BRONCHI = [
  [
    [28, 1343, -23, 4.5],
    [42, 1350, -22, 4],
    [54, 1360, -20, 3.5],
  ],
  [
    [-14, 1350, -20, 4.5],
    [-30, 1358, -19, 4],
    [-48, 1366, -18, 3.5],
  ],
];

function createLung(side, diaphragmTopY) {
  const ribCage = bendShape(
    createOvoid({ center: [side * 35, 1228, 6], radii: [91, 208, 92], lowerRadius: 170 }),
    (y) => [0, (-22 * Math.max(y - 1228, 0) ** 2) / 208 ** 2],
    22,
  );
  const medialSurface = createEllipsoid({ center: [side * 98, 1300, 0], radii: [88, 215, 200] });
  const aboveInferiorBorder = createEllipsoid({
    center: [side * 80, 1400, -50],
    radii: [170, 222, 250],
  });
  const diaphragm = createEllipsoid({
    center: [side * 40, 1160, 24],
    radii: [84, diaphragmTopY - 1160, 100],
  });
  const spine = createTube([
    [0, 1170, -42, 25],
    [0, 1270, -54, 24],
    [0, 1350, -56, 22],
    [0, 1440, -36, 18],
  ]);

  let lung = intersectShapes(ribCage, medialSurface, 14);
  lung = intersectShapes(lung, aboveInferiorBorder, 8);
  lung = subtractShape(lung, spine, 14);
  lung = subtractShape(lung, createRoundCone([0, 1352, 6, 35], [0, 1400, 12, 23]), 16);
  return subtractShape(lung, diaphragm, 8);
}

/** Returns the two lobes on either side of `fissure`, the one inside it first. */
function splitLobes(lung, fissure) {
  return [
    intersectShapes(lung, offsetShape(fissure, 0.2), FISSURE_BLEND),
    subtractShape(lung, offsetShape(fissure, -0.2), FISSURE_BLEND),
  ];
}

function createObliqueFissure(side) {
  return createHalfSpace({ point: [side * 80, 1288, 0], normal: [side * 0.22, 0.74, 0.66] });
}

function createLeftLobes() {
  const cardiacNotch = createEllipsoid({ center: [14, 1276, 62], radii: [56, 56, 66] });
  const cardiacImpression = createEllipsoid({ center: [18, 1288, 20], radii: [60, 66, 60] });
  const aorticGroove = createRoundCone([12, 1220, -30, 22], [16, 1372, -28, 20]);
  const lung = subtractShape(
    createLung(LEFT, 1250),
    uniteShapes([cardiacNotch, cardiacImpression, aorticGroove], 10),
    12,
  );
  const [lowerLobe, upperLobe] = splitLobes(lung, createObliqueFissure(LEFT));
  return { leftUpperLobe: upperLobe, leftLowerLobe: lowerLobe };
}

function createRightLobes() {
  const cardiacImpression = createEllipsoid({ center: [6, 1290, 24], radii: [44, 80, 68] });
  const lung = subtractShape(createLung(RIGHT, 1262), cardiacImpression, 12);
  const [lowerLobe, anteriorLobes] = splitLobes(lung, createObliqueFissure(RIGHT));
  const horizontalFissure = createHalfSpace({ point: [-70, 1310, 40], normal: [0.08, 1, 0.1] });
  const [middleLobe, upperLobe] = splitLobes(anteriorLobes, horizontalFissure);
  return { rightUpperLobe: upperLobe, rightMiddleLobe: middleLobe, rightLowerLobe: lowerLobe };
}

function createCartilageRings(centerline) {
  const nodes = resampleCenterline(centerline, RING_SPACING);
  const rings = nodes.slice(1, -1).map((node, index) =>
    createEllipsoid({
      center: node,
      radii: [3.8, node[3] + 1.1, node[3] + 1.1],
      xAxis: toVector(nodes[index + 2])
        .sub(toVector(nodes[index]))
        .toArray(),
      yAxis: [0, 0, 1],
    }),
  );
  return uniteSequence(rings);
}

function createAirway() {
  const tubes = uniteShapes(
    [createCutTube(TRACHEA), ...[...MAIN_BRONCHI, ...LOBAR_BRONCHI].map(createTube)],
    2,
  );
  const rings = uniteShapes([TRACHEA, ...MAIN_BRONCHI].map(createCartilageRings));
  return {
    name: 'airway',
    shape: uniteShapes([tubes, rings], 0.8),
    spacing: 1.1,
    color: RING_GAP_COLOR,
    tints: [{ shape: rings, color: TISSUE_COLORS.cartilage, width: 1, strength: 1 }],
  };
}

function createLobeParts(structure, lobes) {
  return Object.entries(lobes).map(([name, shape]) => ({
    name,
    structure,
    shape,
    spacing: 2.4,
    contactBlend: 8,
    mottling: 0.09,
  }));
}

export function createLungParts() {
  return [
    createAirway(),
    ...createLobeParts('leftLung', createLeftLobes()),
    ...createLobeParts('rightLung', createRightLobes()),
  ];
}
