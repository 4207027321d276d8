/**
 * Named places that the internal pathways pass through. An anchor is one of
 * - `position`: `[x, y, z]` in the frame of the organ models, the same for both sides
 * - `left` and `right`: one position for each side; without `right`, it mirrors `left`
 * - `between`: two points, and the `fraction` of the straight line from the first to the second
 */
export const ANCHORS = {
  heart: { position: [30, 1296, 32] },
  heartSystem: { position: [4, 1342, 12] },
  pericardium: { position: [26, 1290, 62] },
  lung: { left: [74, 1318, 0] },
  lungBase: { left: [80, 1272, -8] },
  lungRoot: { left: [26, 1350, -16] },
  liver: { position: [-58, 1204, 36] },
  gallbladder: { position: [-51, 1143, 60] },
  spleen: { position: [101, 1156, -8] },
  stomach: { position: [64, 1168, 46] },
  cardia: { position: [32, 1200, 16] },
  antrum: { position: [40, 1139, 67] },
  pylorus: { position: [2, 1137, 66] },
  besideOesophagus: { left: [12, 1300, -28] },
  smallIntestine: { position: [6, 1004, 56] },
  transverseColon: { position: [8, 1086, 72] },
  colon: { left: [94, 1040, 11], right: [-94, 1040, 14] },
  kidney: { left: [66, 1118, -21], right: [-63, 1099, -13] },
  ureter: { left: [30, 1010, 6] },
  bladder: { position: [0, 892, -11] },

  upperBurner: { position: [0, 1316, 58] },
  middleBurner: { position: [0, 1156, 56] },
  lowerBurner: { position: [0, 950, 30] },
  diaphragm: { position: [6, 1246, 12] },
  diaphragmDome: { left: [50, 1250, 26] },
  upperChest: { left: [44, 1366, 22] },
  chestWall: { left: [96, 1290, 44] },
  flank: { left: [96, 1110, 44] },
  abdomen: { left: [34, 1030, 54] },
  pelvicCentre: { position: [0, 928, -8] },
  sacrum: { position: [0, 930, -76] },
  lumbarSpine: { position: [0, 1050, -24] },
  lowerThoracicSpine: { position: [0, 1180, -34] },
  upperThoracicSpine: { position: [0, 1340, -60] },
  cervicalSpine: { position: [0, 1460, -36] },

  trachea: { position: [0, 1418, -4] },
  besideTrachea: { left: [15, 1412, -4] },
  throat: { between: ['ST9', 'GV14'], fraction: 0.2 },
  tongueRoot: { position: [0, 1494, 18] },
  nasopharynx: { between: ['LI20', 'GV16'], fraction: 0.42 },
  eyeSystem: { between: ['BL1', 'GB19'], fraction: 0.2 },
  brain: { between: ['GV24', 'GV17'], fraction: 0.5 },
};
