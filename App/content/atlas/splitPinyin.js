import { splitSearchTerms } from '../../src/domain/atlas/searchText.js';

// In standard orthography a consonant before a vowel starts a syllable, unless an apostrophe follows it.
const SYLLABLE_PATTERN = /[^aeiou]*[aeiou]+(?:ng(?![aeiou])|[nr](?![aeiou]))?/g;

/** Splits `pinyin` into toneless lower-case syllables: 'Zúsānlǐ' gives ['zu', 'san', 'li']. */
export function splitPinyin(pinyin) {
  return splitSearchTerms(pinyin).flatMap((word) => word.match(SYLLABLE_PATTERN));
}
