import fs from 'node:fs';
import path from 'node:path';
import { SOURCE_DIRECTORY } from '../../paths';
import { getRuleCunValues } from '../getRuleCunValues';
import { ACUPOINTS } from '../points';
import { POINT_DESCRIPTIONS } from '.';

const CUN_PATTERNS = { en: /[\d.]+(?= cun)/g, zh: /[\d.]+(?=寸)/g };
const POINT_CODE_PATTERN = /\b[A-Z]{2}\d+/g;

function extractCunValues(text, language) {
  return (text.match(CUN_PATTERNS[language]) ?? []).map(Number).sort((a, b) => a - b);
}

function mapByCode(getValue) {
  return Object.fromEntries(ACUPOINTS.map((point) => [point.code, getValue(point)]));
}

test('describes each point and no other', () => {
  expect(Object.keys(POINT_DESCRIPTIONS)).toEqual(ACUPOINTS.map((point) => point.code));
});

test('gives each point a distinct English name', () => {
  const names = Object.values(POINT_DESCRIPTIONS).map((description) => description.nameEn);

  expect(new Set(names).size).toBe(ACUPOINTS.length);
});

test('names every point that an English location refers to in the Chinese location', () => {
  const namesByCode = mapByCode((point) => point.nameZh);
  const mismatches = Object.values(POINT_DESCRIPTIONS).filter(({ location }) =>
    (location.en.match(POINT_CODE_PATTERN) ?? []).some(
      (code) => !location.zh.includes(namesByCode[code]),
    ),
  );

  expect(mismatches).toEqual([]);
});

describe.each(['en', 'zh'])('language %s', (language) => {
  test('the cun figures of each location equal those of the placement rule', () => {
    const textValues = mapByCode(({ code }) =>
      extractCunValues(POINT_DESCRIPTIONS[code].location[language], language),
    );

    expect(textValues).toEqual(mapByCode((point) => getRuleCunValues(point.placement)));
  });

  test('no two points have the same location', () => {
    const texts = Object.values(POINT_DESCRIPTIONS).map(({ location }) => location[language]);

    expect(new Set(texts).size).toBe(ACUPOINTS.length);
  });

  test('the cautions in use equal those of the locale file', () => {
    const localePath = path.join(SOURCE_DIRECTORY, 'i18n/locales', language, 'pointDetail.json');
    const { caution } = JSON.parse(fs.readFileSync(localePath, 'utf8'));
    const cautionIds = Object.values(POINT_DESCRIPTIONS).flatMap(({ cautions = [] }) => cautions);

    expect(new Set(cautionIds)).toEqual(new Set(Object.keys(caution)));
  });
});

test.each([
  ['pregnancy', ['LI4', 'SP6', 'GB21', 'BL60', 'BL67']],
  ['lung', ['LU1', 'GB21', 'BL13', 'ST12', 'LR14']],
  ['eye', ['BL1', 'ST1']],
  ['medulla', ['GV15', 'GV16', 'GB20']],
  ['carotid', ['ST9', 'LI18']],
  ['notNeedled', ['ST17', 'CV8']],
])('the %s caution covers %j', (cautionId, expectedCodes) => {
  const codes = Object.keys(POINT_DESCRIPTIONS).filter((code) =>
    POINT_DESCRIPTIONS[code].cautions?.includes(cautionId),
  );

  expect(codes).toEqual(expect.arrayContaining(expectedCodes));
});
