import { offsetShape, subtractShape, uniteShapes } from '../fields/operations.js';
import { createEllipsoid, createRoundCone } from '../fields/primitives.js';
import { createCutTube, createGrooves, createTube } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';

const ATRIUM_COLOR = '#98505A';
const CORONARY_ARTERY_COLOR = '#D4584C';

const ANTERIOR_DESCENDING_ARTERY = [
  [32, 1338, 24, 2],
  [42, 1326, 50, 2],
  [45, 1304, 68, 1.8],
  [54, 1282, 72, 1.6],
  [60, 1263, 64, 1.2],
];
const RIGHT_CORONARY_ARTERY = [
  [2, 1328, 46, 2],
  [-9, 1314, 57, 2],
  [-17, 1294, 54, 2],
  [-15, 1273, 40, 1.8],
  [2, 1264, 18, 1.6],
  [24, 1264, 12, 1.5],
  [50, 1256, 36, 1.1],
];
const CORONARY_ARTERIES = [
  ANTERIOR_DESCENDING_ARTERY,
  RIGHT_CORONARY_ARTERY,
  [
    [42, 1326, 50, 1.6],
    [58, 1315, 52, 1.4],
    [68, 1298, 56, 1.2],
    [76, 1284, 54, 0.9],
  ],
  [
    [45, 1304, 68, 1.4],
    [60, 1294, 66, 1.1],
    [68, 1281, 66, 0.9],
  ],
  [
    [45, 1304, 68, 1.3],
    [36, 1294, 74, 1.1],
    [33, 1282, 73, 0.9],
  ],
  [
    [-9, 1314, 57, 1.5],
    [4, 1305, 70, 1.2],
    [12, 1293, 75, 1.1],
    [22, 1287, 75, 0.9],
  ],
  [
    [-17, 1290, 52, 1.6],
    [0, 1276, 64, 1.3],
    [20, 1269, 66, 1.1],
    [38, 1264, 64, 0.9],
  ],
  [
    [32, 1338, 24, 1.8],
    [54, 1330, 8, 1.7],
    [56, 1308, -10, 1.5],
    [46, 1284, -8, 1.1],
  ],
  [
    [54, 1330, 10, 1.4],
    [68, 1308, 20, 1.2],
    [76, 1286, 36, 0.9],
  ],
];
const CARDIAC_VEINS = [
  [
    [65, 1268, 64, 1],
    [58, 1284, 70, 1.3],
    [50, 1306, 64, 1.5],
    [49, 1327, 42, 1.7],
    [54, 1324, 2, 1.9],
    [40, 1298, -18, 2.3],
    [10, 1282, -6, 2.6],
  ],
];

function createVentricles() {
  const leftVentricle = uniteShapes(
    [
      createEllipsoid({ center: [35, 1301, 19], radii: [42, 34, 34], xAxis: [0.62, -0.55, 0.56] }),
      createRoundCone([39, 1298, 23, 33], [62, 1270, 49, 17]),
    ],
    6,
  );
  const rightVentricle = uniteShapes(
    [
      createRoundCone([10, 1294, 39, 32], [46, 1273, 53, 16]),
      createRoundCone([16, 1304, 46, 25], [21, 1331, 41, 13]),
    ],
    8,
  );
  return uniteShapes([leftVentricle, rightVentricle], 6);
}

function createAtria() {
  const rightAtrium = createEllipsoid({ center: [-16, 1303, 18], radii: [20, 33, 28] });
  const rightAuricle = createTube([
    [-19, 1320, 30, 12],
    [-11, 1330, 42, 9],
    [0, 1332, 49, 4.5],
  ]);
  const leftAtrium = createEllipsoid({ center: [15, 1320, -5], radii: [31, 26, 23] });
  const leftAuricle = createTube([
    [34, 1330, 2, 11],
    [43, 1337, 18, 8],
    [41, 1334, 35, 4.5],
  ]);
  return uniteShapes([rightAtrium, rightAuricle, leftAtrium, leftAuricle], 5);
}

function createAorta() {
  return uniteShapes(
    [
      createCutTube([
        [10, 1312, 22, 14],
        [0, 1338, 26, 13],
        [-4, 1362, 26, 12.5],
        [6, 1381, 14, 12],
        [20, 1383, -10, 11.5],
        [24, 1368, -32, 11],
        [23, 1338, -42, 10.5],
        [20, 1290, -40, 10],
      ]),
      createCutTube([
        [0, 1378, 20, 6.5],
        [-5, 1394, 17, 5.5],
        [-11, 1408, 12, 5.2],
      ]),
      createCutTube([
        [11, 1386, 8, 4.6],
        [12, 1400, 7, 3.8],
        [13, 1413, 4, 3.7],
      ]),
      createCutTube([
        [20, 1386, -6, 5],
        [22, 1400, -6, 4.2],
        [25, 1412, -6, 4],
      ]),
    ],
    2.5,
  );
}

function createPulmonaryArteries() {
  return uniteShapes(
    [
      createTube([
        [20, 1326, 42, 12],
        [23, 1345, 35, 11.5],
        [27, 1357, 17, 11],
        [27, 1358, 6, 10],
      ]),
      createCutTube([
        [27, 1358, 8, 9],
        [39, 1359, -1, 8],
        [52, 1355, -7, 7.5],
      ]),
      createCutTube([
        [25, 1357, 7, 9],
        [2, 1354, 2, 8],
        [-22, 1350, -3, 7.5],
        [-44, 1346, -4, 7],
      ]),
    ],
    3,
  );
}

function createVenaeCavae() {
  return uniteShapes([
    createCutTube([
      [-19, 1320, 15, 11.5],
      [-24, 1348, 14, 9.5],
      [-24, 1372, 13, 9],
      [-24, 1394, 11, 9],
    ]),
    createCutTube([
      [-15, 1290, 10, 12],
      [-17, 1272, 6, 11],
      [-17, 1257, 2, 10.5],
    ]),
  ]);
}

function createPulmonaryVeins() {
  return uniteShapes([
    createCutTube([
      [30, 1326, -12, 6],
      [44, 1328, -17, 5],
      [54, 1331, -20, 4.8],
    ]),
    createCutTube([
      [30, 1314, -14, 6],
      [42, 1312, -21, 5],
      [51, 1310, -27, 4.8],
    ]),
    createCutTube([
      [-2, 1328, -11, 6],
      [-22, 1330, -13, 5],
      [-38, 1332, -14, 4.8],
    ]),
    createCutTube([
      [-2, 1315, -13, 6],
      [-20, 1314, -18, 5],
      [-35, 1312, -22, 4.8],
    ]),
  ]);
}

export function createHeartParts() {
  const grooves = createGrooves(createVentricles(), [
    ANTERIOR_DESCENDING_ARTERY,
    RIGHT_CORONARY_ARTERY,
  ]);
  const ventricles = subtractShape(createVentricles(), offsetShape(grooves, -3), 8);
  return [
    {
      name: 'ventricles',
      structure: 'heart',
      shape: ventricles,
      spacing: 1.5,
      tints: [{ shape: grooves, color: TISSUE_COLORS.fat, width: 6, strength: 0.7 }],
      surfaceTubes: [
        { color: CORONARY_ARTERY_COLOR, centerlines: CORONARY_ARTERIES },
        { color: TISSUE_COLORS.vein, centerlines: CARDIAC_VEINS },
      ],
    },
    { name: 'atria', structure: 'heart', shape: createAtria(), spacing: 1.5, color: ATRIUM_COLOR },
    { name: 'aorta', shape: createAorta(), spacing: 1.3, color: TISSUE_COLORS.artery },
    {
      name: 'pulmonaryArteries',
      shape: createPulmonaryArteries(),
      spacing: 1.4,
      color: TISSUE_COLORS.vein,
    },
    { name: 'venaeCavae', shape: createVenaeCavae(), spacing: 1.4, color: TISSUE_COLORS.vein },
    {
      name: 'pulmonaryVeins',
      shape: createPulmonaryVeins(),
      spacing: 1.2,
      color: TISSUE_COLORS.artery,
    },
  ];
}
