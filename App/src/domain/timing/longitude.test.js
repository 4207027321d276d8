import { CITIES, getStandardMeridian, isLongitudePlausible, searchCities } from '.';

test.each([
  [480, 120],
  [-300, -75],
  [0, 0],
  [840, -150],
])('the standard meridian of offset %d is %d', (utcOffsetMinutes, longitude) => {
  expect(getStandardMeridian(utcOffsetMinutes)).toBe(longitude);
});

test.each([
  ['Kashgar on Beijing time', 76, 480, true],
  ['Apia across the date line', -171.8, 780, true],
  ['exactly four hours', 60, 480, true],
  ['New York without its minus sign', 74, -300, false],
])('isLongitudePlausible for %s', (_, longitude, utcOffsetMinutes, expected) => {
  expect(isLongitudePlausible(longitude, utcOffsetMinutes)).toBe(expected);
});

test('every city has a plausible longitude for its offset', () => {
  expect(
    CITIES.filter((city) => !isLongitudePlausible(city.longitude, city.utcOffsetMinutes)),
  ).toEqual([]);
});

test.each([
  [' URUMQI ', 'Ürümqi'],
  ["xi'an", 'Xi’an'],
  ['newyork', 'New York'],
  ['北京市', 'Beijing'],
])('searchCities finds %j', (query, nameEn) => {
  expect(searchCities(query).map((city) => city.nameEn)).toEqual([nameEn]);
});
