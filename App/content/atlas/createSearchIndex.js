import { Converter } from 'opencc-js/t2cn';
import { normalizeSearchText, splitSearchTerms } from '../../src/domain/atlas/searchText.js';
import {
  CHARACTER_VARIANTS,
  OTHER_CODE_PREFIXES,
  OTHER_ROMANIZATIONS,
  OTHER_VESSEL_NAMES,
} from './searchTerms.js';
import { splitPinyin } from './splitPinyin.js';

/** Among equally complete matches, the key of lower rank is listed first. */
const RANKS = { name: 0, english: 1, alias: 2, initials: 3 };

const FIRST_CJK_CODE_POINT = 0x4e00;
const LAST_CJK_CODE_POINT = 0x9fff;

function createKey(text, rank) {
  return { text: normalizeSearchText(text), rank };
}

/** Returns a key from each token to the end, so that prefix matching also finds inner tokens. */
function createTokenKeys(tokens, rank) {
  return tokens.map((token, index) => ({
    ...createKey(tokens.slice(index).join(''), rank),
    ...(index > 0 && { isInner: true }),
  }));
}

function createNameKeys({ nameZh, pinyin, nameEn }) {
  return [
    ...createTokenKeys([...nameZh], RANKS.name),
    ...createTokenKeys(splitPinyin(pinyin), RANKS.name),
    ...createTokenKeys(splitSearchTerms(nameEn), RANKS.english),
  ];
}

/** Returns the spellings typed for `point` besides its pinyin: v for ü, and yu for 俞. */
function listOtherSpellings({ nameZh, pinyin, pinyinVariants }) {
  const syllables = splitPinyin(pinyin);
  const spellings = [
    ...pinyinVariants,
    pinyin.replace(/[üǖǘǚǜ]/g, 'v'),
    syllables.map((syllable, index) => (nameZh[index] === '俞' ? 'yu' : syllable)).join(''),
  ];
  return spellings.filter((spelling) => normalizeSearchText(spelling) !== syllables.join(''));
}

function createPointKeys(point) {
  const initials = splitPinyin(point.pinyin).map((syllable) => syllable[0]);
  const aliases = [...point.aliases, ...(OTHER_ROMANIZATIONS[point.code] ?? [])];
  return [
    createKey(point.code, RANKS.name),
    ...createNameKeys(point),
    ...[...point.otherCodes, ...aliases].map((alias) => ({
      ...createKey(alias, RANKS.alias),
      alias,
    })),
    ...listOtherSpellings(point).map((text) => createKey(text, RANKS.alias)),
    createKey(initials.join(''), RANKS.initials),
  ].map((key) => ({ id: point.code, ...key }));
}

function createMeridianKeys(meridian) {
  const { id, nameZh, pinyin } = meridian;
  const otherNames = OTHER_CODE_PREFIXES[id] ?? OTHER_VESSEL_NAMES[id];
  // 手太阴肺经 is usually called 肺经: a regular meridian's name starts with three characters of limb and phase.
  const shortNames = meridian.kind === 'regular' ? [nameZh.slice(3), pinyin.split(' ')[1]] : [];
  return [
    ...[id, ...otherNames, ...shortNames].map((name) => createKey(name, RANKS.name)),
    ...createNameKeys(meridian),
  ].map((key) => ({ id, ...key }));
}

function createCodePrefixes() {
  return Object.fromEntries(
    Object.entries(OTHER_CODE_PREFIXES).flatMap(([id, prefixes]) =>
      [id, ...prefixes].map((prefix) => [normalizeSearchText(prefix), normalizeSearchText(id)]),
    ),
  );
}

/** Maps each traditional or variant character to the simplified one, where that occurs in `text`. */
function createSimplifiedCharacters(text) {
  const usedCharacters = new Set(text);
  const characters = Array.from(
    { length: LAST_CJK_CODE_POINT - FIRST_CJK_CODE_POINT + 1 },
    (_, index) => String.fromCodePoint(FIRST_CJK_CODE_POINT + index),
  );
  const simplifiedCharacters = Converter({ from: 'tw', to: 'cn' })(characters.join(' ')).split(' ');
  const pairs = characters
    .map((character, index) => [character, simplifiedCharacters[index]])
    .filter(
      ([character, simplified]) => usedCharacters.has(simplified) && !usedCharacters.has(character),
    );
  return { ...Object.fromEntries(pairs), ...CHARACTER_VARIANTS };
}

function groupByFirstCharacter(keys) {
  const groups = {};
  for (const key of keys) (groups[key.text[0]] ??= []).push(key);
  return groups;
}

/** Returns the data that `searchAtlas` reads. Keys are in atlas order, which breaks ranking ties. */
export function createSearchIndex(points, meridians) {
  const keys = [...meridians.flatMap(createMeridianKeys), ...points.flatMap(createPointKeys)];
  return {
    keysByFirstCharacter: groupByFirstCharacter(keys),
    codePrefixes: createCodePrefixes(),
    simplifiedCharacters: createSimplifiedCharacters(keys.map((key) => key.text).join('')),
  };
}
