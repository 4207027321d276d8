import { createGuide, GUIDE_STYLE_INDICES } from './createGuide';

const NORMAL = [0, 0, 1];
const PATH = [0, 1, 2, 3, 4].map((step) => [0.1, step / 100, 0]);
const RULER = {
  path: PATH,
  normals: PATH.map(() => NORMAL),
  ticks: [{ position: PATH[4], normal: NORMAL }],
  measuredRange: [0, 2],
  cun: 2,
};
const MARKS = [
  { position: PATH[4], normal: NORMAL, label: { en: 'L3', zh: '腰3' }, isPrimary: false },
  { position: PATH[0], normal: NORMAL, label: { en: 'Crease', zh: '横纹' }, isPrimary: true },
];
const OPTIONS = { isMirrored: false, language: 'en', formatCun: (cun) => `${cun} cun` };

test('notes give the distance first, then the landmark, then the other levels', () => {
  const { notes } = createGuide({ rulers: [RULER], marks: MARKS }, { ...OPTIONS, language: 'zh' });

  expect(notes.map(({ kind, text }) => [kind, text])).toEqual([
    ['measurement', '2 cun'],
    ['landmark', '横纹'],
    ['level', '腰3'],
  ]);
});

test('a ruler that divides a line shows its fraction', () => {
  const ruler = { ...RULER, cun: undefined, fraction: '1/3' };

  expect(createGuide({ rulers: [ruler], marks: [] }, OPTIONS).notes[0].text).toBe('1/3');
});

test('only the measured range is emphasised', () => {
  const { polylines } = createGuide({ rulers: [RULER], marks: [] }, OPTIONS);

  const measured = polylines.find(({ styleIndex }) => styleIndex === GUIDE_STYLE_INDICES.measured);
  expect(measured.positions).toEqual(PATH.slice(0, 3));
});

test('a tick crosses the ruler along the skin', () => {
  const [start, end] = createGuide({ rulers: [RULER], marks: [] }, OPTIONS).polylines[1].positions;

  expect(start.slice(1)).toEqual(end.slice(1));
  expect(Math.abs(end[0] - start[0])).toBeCloseTo(0.007);
});

test('the guide of a right-side marker is mirrored', () => {
  const guide = createGuide({ rulers: [RULER], marks: MARKS }, { ...OPTIONS, isMirrored: true });

  expect(guide.polylines.flatMap(({ positions }) => positions).filter(([x]) => x > 0)).toEqual([]);
});
