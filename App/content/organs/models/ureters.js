/**
 * Each ureter, from the renal pelvis to the bladder. The pelvic part is drawn with the bladder, so
 * that the bladder is recognisable when the kidneys are hidden.
 */
export const URETERS = {
  left: {
    abdominal: [
      [58, 1113, -21, 9],
      [45, 1105, -18, 6],
      [36, 1088, -11, 3],
      [31, 1060, -2, 2.4],
      [29, 1010, 6, 2.4],
      [31, 975, -8, 2.4],
      [38, 952, -40, 2.4],
      [39, 934, -48, 2.4],
    ],
    pelvic: [
      [39, 934, -48, 2.4],
      [36, 914, -44, 2.4],
      [22, 896, -32, 2.6],
    ],
  },
  right: {
    abdominal: [
      [-55, 1094, -12, 9],
      [-42, 1086, -8, 6],
      [-34, 1069, -3, 3],
      [-32, 1045, 2, 2.4],
      [-32, 1005, 6, 2.4],
      [-34, 975, -6, 2.4],
      [-38, 950, -26, 2.4],
      [-39, 934, -37, 2.4],
    ],
    pelvic: [
      [-39, 934, -37, 2.4],
      [-36, 914, -40, 2.4],
      [-22, 896, -32, 2.6],
    ],
  },
};
