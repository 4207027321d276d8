import * as OpenCC from 'opencc-js/t2cn';
import { VARIANTS_BY_STANDARD_FORM } from './variants.js';

const convertWithOpenCc = OpenCC.Converter({ from: 't', to: 'cn' });

// OpenCC would turn the tone 徵 into 征, and the abdominal mass 癥 into 症.
const simplifiedForms = new Map([
  ['徵', '徵'],
  ['癥', '癥'],
]);
for (const [standardForm, variants] of Object.entries(VARIANTS_BY_STANDARD_FORM)) {
  for (const variant of variants) simplifiedForms.set(variant, standardForm);
}

function simplifyCharacter(character) {
  if (!simplifiedForms.has(character)) {
    const converted = convertWithOpenCc(character);
    // A form outside the Basic Multilingual Plane is in hardly any font: keep the original.
    simplifiedForms.set(character, converted.length === 1 ? converted : character);
  }
  return simplifiedForms.get(character);
}

/**
 * Returns `text` in simplified characters. It converts one code point to one code point, so a code
 * point offset is valid in both scripts.
 */
export function simplifyText(text) {
  return Array.from(text, simplifyCharacter).join('');
}

/**
 * Returns `text` simplified and with 〓 for each code point outside the Basic Multilingual Plane,
 * so that a string index into the result is a code point offset into `text`.
 */
export function toSearchText(text) {
  return simplifyText(text).replace(/[\u{10000}-\u{10FFFF}]/gu, '〓');
}
