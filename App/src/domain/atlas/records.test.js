import { getAdjacentPoints, getMeridian, getMeridians, getPoint, getPoints } from '.';

test('has 362 points and 20 meridians', () => {
  expect([getPoints().length, getMeridians().length]).toEqual([362, 20]);
});

test('returns undefined for an unknown code', () => {
  expect(getPoint('ST46')).toBeUndefined();
});

test('pairs meridians symmetrically', () => {
  const asymmetricMeridians = getMeridians().filter(
    ({ id, pairedMeridianId }) => getMeridian(pairedMeridianId).pairedMeridianId !== id,
  );

  expect(asymmetricMeridians).toEqual([]);
});

describe('getAdjacentPoints', () => {
  test.each([
    ['SP6', 'SP5', 'SP7'],
    ['GV24+', 'GV24', 'GV25'],
    ['LI1', undefined, 'LI2'],
    ['LU11', 'LU10', undefined],
  ])('places %s between %s and %s', (code, previousCode, nextCode) => {
    const { previous, next } = getAdjacentPoints(getPoint(code));

    expect([previous?.code, next?.code]).toEqual([previousCode, nextCode]);
  });
});
