import { buildRibbons } from './ribbons';

const CORNER_LINE = {
  positions: [
    [0, 0, 0],
    [0, 3, 0],
    [4, 3, 0],
  ],
  styleIndex: 2,
};

function getComponent(array, itemSize, component) {
  return [...array].filter((_, index) => index % (2 * itemSize) === component);
}

test('a polyline gets a vertex pair for each position and each cap', () => {
  const { corner, index } = buildRibbons([CORNER_LINE]);

  expect(getComponent(corner, 2, 1)).toEqual([-1, 0, 0, 0, 1]);
  expect(index).toHaveLength(4 * 6);
});

test('vertices carry the distance along the line', () => {
  expect(getComponent(buildRibbons([CORNER_LINE]).line, 3, 2)).toEqual([0, 0, 3, 7, 7]);
});

test('no triangle joins two polylines', () => {
  const { index, line } = buildRibbons([CORNER_LINE, { ...CORNER_LINE, styleIndex: 5 }]);

  const styleIndices = [...index].map((vertex) => line[vertex * 3]);
  expect(styleIndices).toEqual([...Array(24).fill(2), ...Array(24).fill(5)]);
});

test('a single position gives a dot with a finite direction', () => {
  const { direction } = buildRibbons([{ positions: [[1, 2, 3]], styleIndex: 0 }]);

  expect([...direction.subarray(0, 3)]).toEqual([1, 0, 0]);
});

test('the index widens when there are more vertices than 16 bits address', () => {
  const positions = Array.from({ length: 33_000 }, (_, index) => [index, 0, 0]);

  expect(buildRibbons([{ positions, styleIndex: 0 }]).index.at(-1)).toBe(33_002 * 2 - 1);
});
