import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

/** Jest cannot change its own time zone, so `expression` is evaluated in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const contents = `
    import * as calendar from '../calendar';
    import * as timing from '.';
    console.log(JSON.stringify(${expression}));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    platform: 'node',
    write: false,
  });
  const options = { input: outputFiles[0].text, env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, [], options));
}

test('day pillars are consecutive across the daylight saving change of 1986 in Asia/Shanghai', () => {
  const expression = `['1986-05-04T12:00', '1986-05-05T12:00'].map((localDateTime) =>
    timing.calculateTiming({ localDateTime, longitude: 120, utcOffsetMinutes: 480 }).dayPillar)`;

  expect(evaluateInTimeZone('Asia/Shanghai', expression)).toEqual(['戊申', '己酉']);
});

test('the device offset is the one in force on the chosen date', () => {
  const expression = `['1988-08-02T12:00', '2024-08-02T12:00'].map(calendar.getDeviceUtcOffsetMinutes)`;

  expect(evaluateInTimeZone('Asia/Shanghai', expression)).toEqual([540, 480]);
});

test.each([
  ['America/New_York', -300],
  ['Australia/Sydney', 600],
])('the standard offset of %s leaves out daylight saving', (timeZone, expectedMinutes) => {
  const expression = 'calendar.getDeviceStandardUtcOffsetMinutes(2024)';

  expect(evaluateInTimeZone(timeZone, expression)).toBe(expectedMinutes);
});

test.each([
  ['2024-03-10T01:59', 1],
  ['2024-03-10T02:30', 0],
  ['2024-11-03T01:30', 2],
  ['2024-11-03T02:00', 1],
])('the clock in New York shows %s %d times', (localDateTime, expectedCount) => {
  const expression = `calendar.countDeviceClockOccurrences('${localDateTime}')`;

  expect(evaluateInTimeZone('America/New_York', expression)).toBe(expectedCount);
});
