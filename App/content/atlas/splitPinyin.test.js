import { ACUPOINTS } from '../acupoints/points';
import { splitPinyin } from './splitPinyin';

test.each([
  ['Zúsānlǐ', ['zu', 'san', 'li']],
  ['Èrjiān', ['er', 'jian']],
  ["Fù'āi", ['fu', 'ai']],
  ['Yángguān', ['yang', 'guan']],
  ['Yīngǔ', ['yin', 'gu']],
  ['Zhōnglǚshū', ['zhong', 'lu', 'shu']],
])('splits %s', (pinyin, expectedSyllables) => {
  expect(splitPinyin(pinyin)).toEqual(expectedSyllables);
});

test('gives one syllable for each character of every point name', () => {
  const mismatches = ACUPOINTS.filter(
    ({ pinyin, nameZh }) => splitPinyin(pinyin).length !== nameZh.length,
  );

  expect(mismatches).toEqual([]);
});
