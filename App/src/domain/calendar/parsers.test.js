import fc from 'fast-check';
import {
  addDays,
  formatDate,
  formatLongitude,
  formatUtcOffset,
  getDaysBetween,
  MAX_DATE,
  MIN_DATE,
  parseDate,
  parseLongitude,
  parseTime,
  parseUtcOffset,
} from '.';

const SEED = { seed: 20240601 };
const languageArbitrary = fc.constantFrom('en', 'zh');

describe('parseDate', () => {
  test.each([
    '2025-01-10',
    '2025/1/10',
    '2025.1.10',
    '2025。1。10',
    '20250110',
    '2025年1月10日',
    '2025年1月10号',
    '二〇二五年一月十日',
    '2025年1月10日 星期五',
    '1月10日，2025年',
    '10 Jan 2025',
    'Friday, 10th of January 2025',
    '10-JAN-2025',
    'January 10th, 2025',
    '２０２５－０１－１０',
    '  2025 - 1 - 10\u3000',
  ])('accepts %j', (text) => {
    expect(parseDate(text)).toEqual({ value: '2025-01-10' });
  });

  test.each([
    ['13/02/2025', '2025-02-13'],
    ['02/13/2025', '2025-02-13'],
    ['02/02/2025', '2025-02-02'],
  ])('accepts %j, which has only one reading', (text, value) => {
    expect(parseDate(text)).toEqual({ value });
  });

  test.each([
    [' ', 'empty'],
    ['01/02/2025', 'ambiguous'],
    ['农历2025年1月10日', 'lunar'],
    ['13月1日2025', 'invalidMonth'],
    ['2025年1年10日', 'unrecognized'],
    ['2025-02-30', 'invalidDay'],
    ['1900-02-29', 'invalidDay'],
    ['2025-13-01', 'invalidMonth'],
    ['1599', 'yearOutOfRange'],
    ['1599-12-31', 'yearOutOfRange'],
    ['3001-01-01', 'yearOutOfRange'],
    ['2025-01', 'incomplete'],
    ['Jan 2025', 'incomplete'],
    ['10/1/25', 'shortYear'],
    ['10 Ju 2025', 'unrecognized'],
    ['-2025-01-10', 'unrecognized'],
    ['2025-01-10-4', 'unrecognized'],
    ['tomorrow', 'unrecognized'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseDate(text).errorCode).toBe(errorCode);
  });

  test('reports the length of the month with an invalid day', () => {
    expect(parseDate('2024-02-30').dayCount).toBe(29);
  });

  test('reads every displayed date back', () => {
    const dayArbitrary = fc.nat(getDaysBetween(MIN_DATE, MAX_DATE));
    fc.assert(
      fc.property(dayArbitrary, languageArbitrary, (dayCount, language) => {
        const date = addDays(MIN_DATE, dayCount);
        expect(parseDate(formatDate(date, language))).toEqual({ value: date });
      }),
      SEED,
    );
  });
});

describe('parseTime', () => {
  test.each([
    ['9:05', '09:05:00'],
    ['0905', '09:05:00'],
    ['905', '09:05:00'],
    ['9：05', '09:05:00'],
    ['9.05', '09:05:00'],
    ['9:05:30', '09:05:30'],
    ['9:05 pm', '21:05:00'],
    ['9PM', '21:00:00'],
    ['12:05 a.m.', '00:05:00'],
    ['12:05 pm', '12:05:00'],
    ['下午3点半', '15:30:00'],
    ['9点5分', '09:05:00'],
    ['中午1点', '13:00:00'],
    ['晚上1点', '01:00:00'],
    ['晚上十一点三刻', '23:45:00'],
    ['九点零五分', '09:05:00'],
    ['9:05下午', '21:05:00'],
    ['090530', '09:05:30'],
    ['Noon', '12:00:00'],
  ])('reads %j as %s', (text, value) => {
    expect(parseTime(text)).toEqual({ value });
  });

  test.each([
    ['', 'empty'],
    ['24:00', 'invalidHour'],
    ['13:00 am', 'hourOutsidePeriod'],
    ['中午9点', 'hourOutsidePeriod'],
    ['上午12:30', 'ambiguousNoon'],
    ['12345', 'unrecognized'],
    ['9:60', 'invalidMinute'],
    ['9:5', 'unrecognized'],
    ['noonish', 'unrecognized'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseTime(text)).toEqual({ errorCode });
  });
});

describe('parseLongitude', () => {
  test.each([
    ['116.4', 116.4],
    ['116,4', 116.4],
    ['116. 4', 116.4],
    ['116.4E', 116.4],
    ['经度：116.4', 116.4],
    ['74 degrees west', -74],
    ['E 116.4', 116.4],
    ['116°24′', 116.4],
    ['116º 24\' 36" E', 116.41],
    ['116°24′36″', 116.41],
    ['东经116.4', 116.4],
    ['东经116度24分', 116.4],
    ['１１６．４', 116.4],
    ['74W', -74],
    ['74 west', -74],
    ['-74', -74],
    ['−0°30′', -0.5],
    ['西经74°', -74],
    ['180', 180],
  ])('reads %j as %d', (text, value) => {
    expect(parseLongitude(text).value).toBeCloseTo(value, 9);
  });

  test.each([
    ['', 'empty'],
    ['180.1', 'outOfRange'],
    ['39.9N', 'latitude'],
    ['北纬39.9', 'latitude'],
    ['-74E', 'conflictingSign'],
    ['116°60′', 'invalidMinute'],
    ['1e2', 'unrecognized'],
    ['39.9, 116.4', 'multipleValues'],
    ['48.9 2.35', 'multipleValues'],
    ['116.4°24′', 'multipleValues'],
    ['一74', 'unrecognized'],
    ['Beijing', 'unrecognized'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseLongitude(text)).toEqual({ errorCode });
  });

  test('reads every displayed longitude back', () => {
    const hundredthsArbitrary = fc.integer({ min: -18000, max: 18000 });
    fc.assert(
      fc.property(hundredthsArbitrary, languageArbitrary, (hundredths, language) => {
        const value = hundredths / 100;
        expect(parseLongitude(formatLongitude(value, language))).toEqual({ value });
      }),
      SEED,
    );
  });
});

describe('parseUtcOffset', () => {
  test.each([
    ['+8', 480],
    ['UTC+8', 480],
    ['GMT+08:00', 480],
    ['+0800', 480],
    ['东八区', 480],
    ['西5区', -300],
    ['北京时间', 480],
    ['(GMT-03:30)', -210],
    ['5h30', 330],
    ['5:45', 345],
    ['530', 330],
    ['5.5', 330],
    ['5,75', 345],
    ['−3:30', -210],
    ['utc - 10', -600],
    ['UTC', 0],
    ['-0', 0],
  ])('reads %j as %d minutes', (text, value) => {
    expect(parseUtcOffset(text)).toEqual({ value });
  });

  test.each([
    ['', 'empty'],
    ['+15', 'outOfRange'],
    ['-13', 'outOfRange'],
    ['5.30', 'ambiguousFraction'],
    ['116', 'ambiguousFraction'],
    ['5:75', 'invalidMinute'],
    ['CST', 'unrecognized'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseUtcOffset(text)).toEqual({ errorCode });
  });

  test('reads every displayed offset back', () => {
    fc.assert(
      fc.property(fc.integer({ min: -720, max: 840 }), (value) => {
        expect(parseUtcOffset(formatUtcOffset(value))).toEqual({ value });
      }),
      SEED,
    );
  });
});

describe.each(Object.entries({ parseDate, parseTime, parseLongitude, parseUtcOffset }))(
  '%s',
  (_, parseText) => {
    test('returns either a value or an error code for any text', () => {
      const unit = fc.constantFrom(...'0123459 .,:/-+°′ewapmjan年月点东');
      fc.assert(
        fc.property(fc.string({ unit }), (text) => {
          const { value, errorCode } = parseText(text);
          expect(value === undefined).not.toBe(errorCode === undefined);
          expect(String(value)).not.toContain('NaN');
        }),
        { ...SEED, numRuns: 2000 },
      );
    });

    test('rejects overlong text', () => {
      expect(parseText('1'.repeat(100_000))).toEqual({ errorCode: 'unrecognized' });
    });
  },
);
