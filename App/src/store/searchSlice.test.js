import { MAX_RECENT_POINT_COUNT, pointViewed, searchSlice } from './searchSlice';

function getRecentCodes(viewedCodes) {
  return viewedCodes.reduce(
    (state, code) => searchSlice.reducer(state, pointViewed(code)),
    undefined,
  ).recentPointCodes;
}

test('moves a point that is viewed again to the front', () => {
  expect(getRecentCodes(['LU1', 'LU2', 'LU1'])).toEqual(['LU1', 'LU2']);
});

test('keeps at most MAX_RECENT_POINT_COUNT points', () => {
  const codes = Array.from({ length: 20 }, (_, index) => `ST${index + 1}`);

  expect(getRecentCodes(codes)).toHaveLength(MAX_RECENT_POINT_COUNT);
});
