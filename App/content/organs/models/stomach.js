import { uniteShapes } from '../fields/operations.js';
import { createCutTube, createTube } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';

/** From the fundus round the greater curvature to the pylorus. */
const STOMACH = [
  [63, 1205, 16, 29],
  [69, 1186, 29, 35],
  [68, 1162, 48, 33],
  [52, 1143, 64, 27],
  [26, 1135, 70, 20],
  [1, 1137, 66, 14],
  [-13, 1144, 58, 9],
  [-23, 1147, 50, 9.5],
];
const CARDIA = [
  [54, 1188, 22, 20],
  [32, 1199, 15, 10.5],
  [18, 1211, 8, 7.5],
];
const OESOPHAGUS = [
  [24, 1205, 11, 8],
  [12, 1220, 3, 7],
  [5, 1244, -12, 6.5],
  [2, 1275, -27, 6.5],
  [1, 1310, -36, 6.5],
  [0, 1347, -35, 6.5],
  [0, 1383, -28, 6],
  [0, 1418, -21, 6],
  [0, 1456, -16, 6],
];
const GASTRIC_ARTERIES = [
  [
    [100, 1198, 40, 0.7],
    [99, 1168, 62, 1.1],
    [80, 1135, 77, 1.2],
    [52, 1120, 80, 1.3],
    [22, 1119, 81, 1.3],
    [-2, 1127, 73, 1.3],
  ],
  [
    [100, 1184, 51, 0.9],
    [93, 1185, 57, 0.8],
    [87, 1192, 57, 0.7],
    [78, 1194, 61, 0.4],
  ],
  [
    [95, 1156, 68, 0.9],
    [89, 1162, 74, 0.8],
    [81, 1163, 79, 0.7],
    [74, 1170, 80, 0.4],
  ],
  [
    [78, 1133, 77, 0.9],
    [74, 1141, 83, 0.8],
    [67, 1144, 88, 0.7],
    [64, 1153, 87, 0.4],
  ],
  [
    [48, 1119, 80, 0.9],
    [49, 1127, 87, 0.8],
    [45, 1133, 90, 0.7],
    [46, 1142, 91, 0.4],
  ],
  [
    [20, 1119, 81, 0.9],
    [22, 1125, 87, 0.7],
    [20, 1133, 90, 0.4],
  ],
  [
    [34, 1202, 28, 1.2],
    [38, 1184, 48, 1.2],
    [36, 1164, 68, 1.1],
    [21, 1151, 77, 0.9],
    [2, 1149, 72, 0.6],
  ],
  [
    [37, 1190, 42, 0.9],
    [45, 1195, 49, 0.8],
    [52, 1196, 55, 0.7],
    [60, 1204, 51, 0.4],
  ],
  [
    [38, 1173, 59, 0.9],
    [45, 1176, 65, 0.8],
    [52, 1173, 73, 0.7],
    [60, 1178, 72, 0.4],
  ],
];

export function createStomachParts() {
  const stomach = uniteShapes([createTube(STOMACH), createTube(CARDIA)], 7);
  const oesophagus = createCutTube(OESOPHAGUS);
  return [
    {
      name: 'body',
      structure: 'stomach',
      shape: stomach,
      spacing: 1.8,
      mottling: 0.04,
      tints: [{ shape: oesophagus, color: TISSUE_COLORS.muscle, width: 16, strength: 1 }],
      surfaceTubes: [{ color: TISSUE_COLORS.arteriole, centerlines: GASTRIC_ARTERIES }],
    },
    { name: 'oesophagus', shape: oesophagus, spacing: 1.5, color: TISSUE_COLORS.muscle },
  ];
}
