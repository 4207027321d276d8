import { getRuleCunValues } from './getRuleCunValues';

test('returns the cun fields in ascending order', () => {
  expect(getRuleCunValues({ type: 'abdomen', offsetCun: 4, lateralCun: 0.5 })).toEqual([0.5, 4]);
});

test('ignores numbers in other units', () => {
  expect(getRuleCunValues({ intercostalSpace: 4, fraction: 0.5, medialMm: 6 })).toEqual([]);
});
