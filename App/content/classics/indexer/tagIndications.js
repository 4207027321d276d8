import { INDICATIONS } from '../indications/index.js';

const BODY_PARTS =
  '头项颈肩背腰脊膂胸胁肋腋心腹脐臂肘腕手足脚腿膝股胫胯尻髀踝臑膊面目咽喉齿牙颊颔膺膈胛髋䯒胻腨连引彻';
const QUALIFIERS = '相引俱皆尽卒暴强急酸肿胀满冷热寒切刺绞挛拘麻痹重赤红烦坚痛疞㽲隐筑偏闷甚虚厥';
const GAP = `(?:[${BODY_PARTS}]{0,5}(?:[内外前后]{1,2}[廉侧]?|[中间])?[${QUALIFIERS}]{0,3})`;
const NEGATION = '(?<![不无未非勿莫]|不[得能可甚知]|不可以|不[发作生])';
// 如 means "like" inside a phrase, and "if" at its start.
const SIMILE_BEFORE = '(?<![^假且，。；、：〇\\s]如有?)';
const SIMILE_AFTER = '(?!之?状(?!如))';
const SYMPTOM_PATTERN = /[痛肿痹胀满疮挛痒酸闷疝虚寒热冷吐唾]|百病/;
/** Old forms and the editions' recurring misprints, with the form that the spellings use. */
const STANDARD_FORMS = { 四支: '四肢', 鬲: '膈', 藏: '脏', 掖: '腋', 龃: '龋', 孪: '挛', 啑: '嚏' };
const OTHER_FORM_PATTERN = new RegExp(Object.keys(STANDARD_FORMS).join('|'), 'g');

const MATCHERS = INDICATIONS.map(({ id, spellings }) => ({
  id,
  pattern: new RegExp(
    `${NEGATION}${SIMILE_BEFORE}(?:${spellings.join('|').replaceAll('~', GAP)})${SIMILE_AFTER}`,
  ),
}));

function normalizeClause(clause) {
  return clause
    .replace(/（·*）/g, '')
    .replace(/[疼痛]+/g, '痛')
    .replace(OTHER_FORM_PATTERN, (form) => STANDARD_FORMS[form]);
}

/** Returns the ids of the indications that the masked `clause` affirms, in order of appearance. */
export function tagIndications(clause) {
  const text = normalizeClause(clause);
  return MATCHERS.map(({ id, pattern }) => ({ id, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((a, b) => a.index - b.index)
    .map(({ id }) => id);
}

/** Returns whether the masked `clause` names a complaint, in the vocabulary or not. */
export function hasSymptom(clause) {
  return SYMPTOM_PATTERN.test(normalizeClause(clause)) || tagIndications(clause).length > 0;
}
