import fc from 'fast-check';
import { SolarTime } from 'tyme4ts';
import { getSolarTermInstant, MS_PER_MINUTE, toLocalDateTime } from '../calendar';
import { calculateDaySchedule, calculateTiming, getNextOpenings } from '.';

function calculateInBeijingTime(localDateTime, longitude = 120) {
  return calculateTiming({ localDateTime, longitude, utcOffsetMinutes: 480 });
}

function getEightCharacters(localDateTime) {
  const parts = localDateTime.split(/\D/).map(Number);
  return SolarTime.fromYmdHms(...parts)
    .getLunarHour()
    .getEightChar();
}

const inputArbitrary = fc
  .record({
    seconds: fc.integer({ min: Date.UTC(1600, 0, 3) / 1000, max: Date.UTC(3000, 11, 29) / 1000 }),
    longitude: fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10),
    utcOffsetMinutes: fc.integer({ min: -48, max: 56 }).map((quarters) => quarters * 15),
  })
  .map(({ seconds, ...location }) => ({
    ...location,
    localDateTime: toLocalDateTime(seconds * 1000, 0),
  }));

describe('calculateTiming', () => {
  test('gives solar time, pillars and points for Beijing at noon on 2024-06-01', () => {
    expect(calculateInBeijingTime('2024-06-01T12:00', 116.4)).toMatchObject({
      trueSolarTime: expect.stringMatching(/^2024-06-01T11:47:4/),
      yearPillar: '甲辰',
      monthPillar: '己巳',
      dayPillar: '丙申',
      hourPillar: '甲午',
      linggui: ['SI3', 'BL62'],
      feiteng: ['SP4', 'PC6'],
      najia: ['GB41'],
      nazi: ['HT7', 'SP2', 'HT8', 'HT7'],
    });
  });

  test('true solar 1988-08-02 23:30 is day 庚寅, hour 丙子', () => {
    expect(calculateInBeijingTime('1988-08-02T23:36:12')).toMatchObject({
      trueSolarTime: expect.stringMatching(/^1988-08-02T23:30/),
      dayPillar: '庚寅',
      hourPillar: '丙子',
      countsAsNextDay: true,
    });
  });

  test('the second half of the 子 hour does not move the day', () => {
    expect(calculateInBeijingTime('1988-08-03T00:30')).toMatchObject({
      dayPillar: '庚寅',
      countsAsNextDay: false,
    });
  });

  test('the year and month change at the instant of 立春', () => {
    const instant = getSolarTermInstant(2024, 2);

    const before = calculateInBeijingTime(toLocalDateTime(instant - 1000, 480));
    const after = calculateInBeijingTime(toLocalDateTime(instant, 480));

    expect([before.yearPillar, before.monthPillar]).toEqual(['癸卯', '乙丑']);
    expect([after.yearPillar, after.monthPillar]).toEqual(['甲辰', '丙寅']);
  });

  test('Kiritimati keeps its civil date', () => {
    const input = { localDateTime: '2024-06-01T12:00', longitude: -157.4, utcOffsetMinutes: 840 };

    expect(calculateTiming(input).trueSolarTime).toMatch(/^2024-06-01T11:3/);
  });

  test.each([
    ['2024-06-01T11:12', true],
    ['2024-06-01T11:13', true],
    ['2024-06-01T11:14', false],
  ])('at %s in Beijing, isNearHourBoundary is %s', (localDateTime, expected) => {
    expect(calculateInBeijingTime(localDateTime, 116.4).isNearHourBoundary).toBe(expected);
  });

  test.each([
    [2900, 2, -20, '立春'],
    [2900, 2, 20, '立春'],
    [2900, 2, 90, undefined],
    [2900, 3, 0, undefined],
    [2024, 2, 0, undefined],
  ])('in %d, term %d plus %d minutes has uncertain term %s', (year, termIndex, minutes, name) => {
    const instant = getSolarTermInstant(year, termIndex) + minutes * MS_PER_MINUTE;

    expect(calculateInBeijingTime(toLocalDateTime(instant, 480)).uncertainTerm?.name).toBe(name);
  });

  test.each([
    ['1600-01-01T00:00', 840, '己亥'],
    ['3000-12-31T23:59', -720, '庚申'],
  ])('covers %s at offset %d', (localDateTime, utcOffsetMinutes, yearPillar) => {
    expect(calculateTiming({ localDateTime, longitude: 180, utcOffsetMinutes })).toMatchObject({
      yearPillar,
    });
  });

  test.each([
    ['localDateTime', '1599-12-31T23:59'],
    ['localDateTime', '3001-01-01T00:00'],
    ['longitude', 181],
    ['utcOffsetMinutes', undefined],
  ])('rejects %s %s', (name, value) => {
    const input = { localDateTime: '2024-06-01T12:00', longitude: 120, utcOffsetMinutes: 480 };

    expect(() => calculateTiming({ ...input, [name]: value })).toThrow(name);
  });

  test('agrees with tyme4ts on all four pillars', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const timing = calculateTiming(input);
        const instant = Date.parse(`${input.localDateTime}Z`) - input.utcOffsetMinutes * 60_000;
        const byInstant = getEightCharacters(toLocalDateTime(instant, 480));
        const bySolarTime = getEightCharacters(timing.trueSolarTime);
        expect(timing).toMatchObject({
          yearPillar: byInstant.getYear().getName(),
          monthPillar: byInstant.getMonth().getName(),
          dayPillar: bySolarTime.getDay().getName(),
          hourPillar: bySolarTime.getHour().getName(),
        });
      }),
      { seed: 60, numRuns: 500 },
    );
  });
});

describe('Najia', () => {
  test("2024-06-08 12:00 at 120°E is closed in Xu's verse", () => {
    expect(calculateInBeijingTime('2024-06-08T12:00').methods.najia.rule).toBe('pairedDay');
  });

  test('the longest closed run, on a 癸 day, ends at the 亥 hour with KI1', () => {
    const { najia } = getNextOpenings(calculateInBeijingTime('2024-06-08T02:00'));

    expect(najia.pointCode).toBe('KI1');
    expect(toLocalDateTime(najia.instant, 480)).toMatch(/^2024-06-08T20:59/);
  });

  test('a stream point opens with the source point of its verse', () => {
    expect(calculateInBeijingTime('2024-06-01T02:00').methods.najia.points).toEqual([
      { code: 'SP3', role: 'open' },
      { code: 'LR3', role: 'source' },
    ]);
  });
});

test('Linggui counts a remainder of 0 as the divisor', () => {
  expect(calculateInBeijingTime('2024-06-01T08:00').methods.linggui).toMatchObject({
    remainder: 0,
    number: 9,
  });
});

test("in the last hour of a day, the next openings are those of the next day's first hour", () => {
  const nextDay = calculateInBeijingTime('2024-06-02T00:00');

  expect(getNextOpenings(calculateInBeijingTime('2024-06-01T22:00'))).toMatchObject({
    linggui: { pointCode: nextDay.linggui[0] },
    feiteng: { pointCode: nextDay.feiteng[0] },
  });
});

describe('calculateDaySchedule', () => {
  test('lists twelve hours with no gap', () => {
    const hours = calculateDaySchedule(calculateInBeijingTime('2024-06-01T12:00'));

    expect(hours).toHaveLength(12);
    expect(hours.slice(1).map((hour) => hour.startInstant)).toEqual(
      hours.slice(0, -1).map((hour) => hour.endInstant),
    );
  });

  test('each hour agrees with calculateTiming just inside both of its ends', () => {
    fc.assert(
      fc.property(inputArbitrary, fc.nat(11), (input, hourIndex) => {
        const hour = calculateDaySchedule(calculateTiming(input))[hourIndex];
        for (const instant of [hour.startInstant + 2000, hour.endInstant - 2000]) {
          const localDateTime = toLocalDateTime(instant, input.utcOffsetMinutes);
          const { hourPillar, methods } = calculateTiming({ ...input, localDateTime });
          expect(hour).toMatchObject({ hourPillar, methods });
        }
      }),
      { seed: 12, numRuns: 300 },
    );
  });
});

test.each([
  ['localDateTime', '2024-02-30T12:00'],
  ['longitude', null],
])('names %s in the error when it is %j', (name, value) => {
  const input = { localDateTime: '2024-06-01T12:00', longitude: 116.4, utcOffsetMinutes: 480 };

  expect(() => calculateTiming({ ...input, [name]: value })).toThrow(`${name} must be`);
});
