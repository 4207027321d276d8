import { loadBody } from '../body/loadBody.js';
import { buildCourses } from './buildCourses.js';
import { buildSkinMarks } from './buildSkinMarks.js';
import { createConnectedSkin } from './skinContour.js';

export function buildMeridians() {
  const skin = createConnectedSkin(loadBody());
  buildCourses(skin);
  buildSkinMarks(skin);
}
