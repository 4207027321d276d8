// An indication list ends at a gap, or where a quotation or comment begins.
const INDICATION_LIST_PATTERN =
  /(?<=[。，、）\s])主(?![之客脉]|[气骨]，).*?(?=[\u3000 ]|$|(?<=[。，])\n?[^，。]{0,7}[曰云按])/s;
// The notes that close a chapter, and juying's introduction to the next organ.
const ENTRY_END_PATTERN =
  /\n(?:[以已]上|右[^\n]{0,12}穴|心包络在|三焦者，水)|(?:[肺胃脾心肝胆]|[大小]肠|膀胱)重[一二三四九]/;

/**
 * Returns the dedicated entries of `scan`. Each runs from a name that `headwordPattern` matches in
 * the masked text to the next. Its clause is the first match of `clausePattern`.
 */
export function findEntries(scan, { headwordPattern, clausePattern = INDICATION_LIST_PATTERN }) {
  const { maskedText, mentions } = scan;
  const offsets = new Set(Array.from(maskedText.matchAll(headwordPattern), ({ index }) => index));
  const headwords = mentions
    .filter(({ start }) => offsets.has(start))
    .filter(({ name }, index, all) => name !== all[index - 1]?.name);

  return headwords.map((headword, index) => {
    const { start } = headword;
    const [entry] = maskedText.slice(start, headwords[index + 1]?.start).split(ENTRY_END_PATTERN);
    const match = entry.match(clausePattern);
    return {
      kind: 'entry',
      passage: { start, end: start + entry.length },
      clause: match && { start: start + match.index, end: start + match.index + match[0].length },
      mentions: [headword],
    };
  });
}
