import { formatDate, formatDateTime, formatSignedInteger, formatTime, formatUtcOffset } from '.';

test.each([
  ['en', '1 Jun 2024'],
  ['zh', '2024年6月1日'],
])('formatDate writes a date in %s', (language, expectedText) => {
  expect(formatDate('2024-06-01', language)).toBe(expectedText);
});

test('formatTime rounds to the minute', () => {
  expect(formatTime('2024-06-01T11:47:44')).toBe('11:48');
});

test('formatTime keeps the seconds on request', () => {
  expect(formatTime('2024-06-01T10:59:44', { hasSeconds: true })).toBe('10:59:44');
});

test('formatDateTime moves the date when the time rounds to midnight', () => {
  expect(formatDateTime('2024-12-31T23:59:45', 'en')).toBe('1 Jan 2025 00:00');
});

test('formatUtcOffset writes minutes only where there are some', () => {
  expect([480, 345, -210].map(formatUtcOffset)).toEqual(['UTC+8', 'UTC+5:45', 'UTC−3:30']);
});

test('formatSignedInteger writes no sign on zero', () => {
  expect([2.1, -14.4, -0.2].map(formatSignedInteger)).toEqual(['+2', '−14', '0']);
});
