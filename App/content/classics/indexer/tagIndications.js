import { INDICATIONS } from '../indications/index.js';

const BODY_PARTS =
  '头项颈肩背腰脊膂胸胁肋腋心腹脐臂肘腕手足脚腿膝股胫胯尻髀踝臑膊面目咽喉齿牙颊颔膺膈';
const QUALIFIERS = '相引俱皆尽卒暴强急酸肿胀满冷热寒切刺绞挛拘麻痹重赤红烦坚痛疞';
const GAP = `(?:[${BODY_PARTS}]{0,3}(?:[内外前后]廉?|[中间])?[${QUALIFIERS}]{0,2})`;
const NEGATION = '(?<![不无未非勿莫]|不[得能可甚知]|不[发作生])';
const SYMPTOM_PATTERN = /[痛肿痹胀满疮挛痒酸闷疝虚寒热冷吐唾]/;

const MATCHERS = INDICATIONS.map(({ id, spellings }) => ({
  id,
  pattern: new RegExp(`${NEGATION}(?:${spellings.join('|').replaceAll('~', GAP)})`),
}));

function normalizeClause(clause) {
  return clause.replace(/（·*）/g, '').replace(/疼痛?/g, '痛');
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
