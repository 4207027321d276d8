import { getMenuFrame } from './getMenuFrame';

const INSETS = { top: 0, right: 0, bottom: 20, left: 0 };

function getFrame({ anchorY, height, windowHeight }) {
  const anchor = { x: 300, y: anchorY, width: 44, height: 44 };
  return getMenuFrame({ anchor, height, windowHeight, insets: INSETS });
}

test('opens below an anchor in the upper half', () => {
  expect(getFrame({ anchorY: 100, height: 280, windowHeight: 844 }).top).toBe(152);
});

test('opens above an anchor in the lower half', () => {
  expect(getFrame({ anchorY: 700, height: 280, windowHeight: 844 }).top).toBe(412);
});

test('overlaps the anchor to show every item in a short window', () => {
  expect(getFrame({ anchorY: 150, height: 280, windowHeight: 390 }).maxHeight).toBe(280);
});

test('stays inside the safe area when it is taller than the window', () => {
  const frame = getFrame({ anchorY: 150, height: 900, windowHeight: 390 });

  expect(frame).toMatchObject({ top: 8, maxHeight: 354 });
});
