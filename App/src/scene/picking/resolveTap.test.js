import { createHomeView, loadSceneModel } from '../../../test/sceneFixtures';
import { projectPosition } from '../camera/view';
import { resolveTap } from './resolveTap';

const model = loadSceneModel();
const view = createHomeView();
const [ST25, CV12] = ['ST25', 'CV12'].map((code) => model.markersByCode.get(code)[0]);
const { x, y } = projectPosition(view, ST25.position);
const LABEL = { marker: CV12, rect: { x: x + 10, y: y - 11, width: 80, height: 22 } };

function tapBesideSt25(offset, { labels = [], organId = null } = {}) {
  const scene = { view, bvh: model.bvh, markers: [ST25], labels, pickOrganAt: () => organId };
  const { markers, ...rest } = resolveTap({ x: x + offset.x, y: y + (offset.y ?? 0) }, scene);
  return markers?.map(({ code }) => code) ?? rest;
}

test('a tap on a label picks its point, not the marker within reach', () => {
  expect(tapBesideSt25({ x: 20 }, { labels: [LABEL] })).toEqual(['CV12']);
});

test('a label is a 44 dp target', () => {
  expect(tapBesideSt25({ x: 70, y: 21 }, { labels: [LABEL] })).toEqual(['CV12']);
});

test('a tap on a marker wins over the label beside it and the organ behind it', () => {
  expect(tapBesideSt25({ x: 2 }, { labels: [LABEL], organId: 'liver' })).toEqual(['ST25']);
});

test('an organ wins over a marker that is only within reach', () => {
  expect(tapBesideSt25({ x: 30 }, { organId: 'liver' })).toEqual({ organId: 'liver' });
});

test('a tap far from everything is on the background', () => {
  expect(tapBesideSt25({ x: 200 })).toEqual({});
});
