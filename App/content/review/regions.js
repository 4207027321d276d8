const HEAD = [0, 1.605, 0.055];
const ELBOW = [0.3, 1.13, 0.014];
const WRIST = [0.42, 0.92, 0.04];
const HAND = [0.48, 0.825, 0.045];
const KNEE = [0.114, 0.47, 0.02];
const ANKLE = [0.128, 0.11, 0.012];
const FOOT = [0.135, 0.06, 0.082];

/** Camera views by name, of the left side. camera.js describes the fields. */
export const REGIONS = {
  front: { target: [0, 0.86, 0], azimuth: 0, span: 1.8 },
  back: { target: [0, 0.86, 0], azimuth: 180, span: 1.8 },
  left: { target: [0, 0.86, 0], azimuth: 90, span: 1.8 },
  face: { target: HEAD, azimuth: 0, span: 0.27 },
  'face-oblique': { target: HEAD, azimuth: 45, span: 0.28 },
  scalp: { target: HEAD, azimuth: 0, elevation: 90, span: 0.26 },
  'ear-neck': { target: [0, 1.57, 0.055], azimuth: 90, span: 0.33 },
  nape: { target: [0, 1.57, 0], azimuth: 180, span: 0.33 },
  throat: { target: [0.03, 1.46, 0.06], azimuth: 25, elevation: -10, span: 0.26 },
  chest: { target: [0.03, 1.29, 0], azimuth: 0, span: 0.42 },
  abdomen: { target: [0.02, 1.02, 0], azimuth: 0, span: 0.42 },
  side: { target: [0.15, 1.12, 0.03], azimuth: 90, span: 0.55, clip: 0.045 },
  'upper-back': { target: [0.04, 1.31, 0], azimuth: 180, span: 0.42 },
  'lower-back': { target: [0.02, 1.09, 0], azimuth: 180, span: 0.36 },
  sacrum: { target: [0.03, 0.92, 0], azimuth: 180, span: 0.32 },
  perineum: { target: [0, 0.84, 0], azimuth: 0, elevation: -90, span: 0.3, clip: 0.03 },
  shoulder: { target: [0.14, 1.39, 0.01], azimuth: 90, elevation: 50, span: 0.34, clip: 0.12 },
  axilla: { target: [0.17, 1.29, 0.02], azimuth: 25, elevation: -45, span: 0.28, clip: 0.16 },
  'arm-front': { target: [0.35, 1.08, 0], azimuth: 0, span: 0.8 },
  'arm-back': { target: [0.35, 1.08, 0], azimuth: 180, span: 0.8 },
  'arm-lateral': { target: [0.35, 1.08, 0.02], azimuth: 90, elevation: 27, span: 0.85 },
  'elbow-front': { target: ELBOW, azimuth: 0, span: 0.22 },
  'elbow-back': { target: ELBOW, azimuth: 180, span: 0.22 },
  'wrist-front': { target: WRIST, azimuth: 0, span: 0.16 },
  'wrist-back': { target: WRIST, azimuth: 180, span: 0.16 },
  palm: { target: HAND, azimuth: 0, span: 0.24 },
  'hand-back': { target: HAND, azimuth: 180, span: 0.24 },
  'hand-radial': { target: HAND, azimuth: 90, elevation: 28, span: 0.26 },
  'hand-ulnar': { target: HAND, azimuth: -90, elevation: -28, span: 0.26, clip: 0.1 },
  hip: { target: [0.13, 0.9, 0.01], azimuth: 90, span: 0.42, clip: 0.12 },
  'leg-front': { target: [0.11, 0.47, 0], azimuth: 0, span: 1 },
  'leg-back': { target: [0.11, 0.47, 0], azimuth: 180, span: 1 },
  'leg-lateral': { target: [0.11, 0.47, 0.02], azimuth: 90, span: 1, clip: 0.14 },
  'leg-medial': { target: [0.11, 0.47, 0.02], azimuth: -90, span: 1, clip: 0.11 },
  'knee-front': { target: KNEE, azimuth: 0, span: 0.3 },
  'knee-back': { target: KNEE, azimuth: 180, span: 0.3 },
  'knee-lateral': { target: KNEE, azimuth: 90, span: 0.3, clip: 0.11 },
  'knee-medial': { target: KNEE, azimuth: -90, span: 0.3, clip: 0.11 },
  'ankle-medial': { target: ANKLE, azimuth: -90, span: 0.26, clip: 0.11 },
  'ankle-lateral': { target: ANKLE, azimuth: 90, span: 0.26 },
  'foot-top': { target: [0.135, 0.04, 0.1], azimuth: 5, elevation: 60, span: 0.26, clip: 0.15 },
  'foot-medial': { target: FOOT, azimuth: -85, elevation: 10, span: 0.29, clip: 0.11 },
  'foot-lateral': { target: FOOT, azimuth: 95, elevation: 10, span: 0.29 },
  sole: { target: FOOT, azimuth: 0, elevation: -90, span: 0.29 },
};
