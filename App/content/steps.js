/** Build order. Each name is a directory whose `step.js` exports `{ inputPaths, outputPaths, run }`. */
export const STEP_NAMES = [
  'body',
  'acupoints',
  'meridians',
  'atlas',
  'organs',
  'scene',
  'calendar',
  'classics',
  'readings',
  'fonts',
];
