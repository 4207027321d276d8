const MAX_UNABRIDGED_LENGTH = 56;
const MAX_CLAUSE_LENGTH = 64;
const MIN_OMISSION_LENGTH = 10;
const MAX_NAME_CONTEXT_LENGTH = 6;
const MARK_PATTERN = /[，。；：、！？）\u3000]/;

/** Returns the offset after the last mark in `(start, limit]` outside a note, or else `limit`. */
function findCut(text, start, limit) {
  if (limit >= text.length) return text.length;
  let cut = null;
  let depth = 0;
  for (let index = start; index < limit; index++) {
    if (text[index] === '（') depth++;
    if (text[index] === '）') depth--;
    if (depth <= 0 && MARK_PATTERN.test(text[index])) cut = index + 1;
  }
  // The cut must not separate the halves of a surrogate pair.
  return cut ?? (text.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit);
}

function getNameRange(text, name) {
  const context = text.slice(name.end, name.end + MAX_NAME_CONTEXT_LENGTH);
  const [ending] = context.match(/^(?:[一二]?穴|者|皆?主之)?[，。；：、]?/);
  return { start: name.start, end: name.end + ending.length };
}

/**
 * Returns the `[start, end]` ranges of `text` to replace with […]. What stays is the point's `name`
 * and the beginning of `clause`, which holds the indications; with no clause, the text after the
 * name. All offsets are string indices.
 */
export function selectOmissions(text, name, clause) {
  if (text.length <= MAX_UNABRIDGED_LENGTH) return [];
  const { start, end } = clause ?? { start: name.start, end: text.length };
  const clauseEnd =
    end - start > MAX_CLAUSE_LENGTH ? findCut(text, start, start + MAX_CLAUSE_LENGTH) : end;
  const visibleRanges = [getNameRange(text, name), { start, end: clauseEnd }].sort(
    (a, b) => a.start - b.start,
  );

  const omissions = [];
  let offset = 0;
  for (const range of [...visibleRanges, { start: text.length, end: text.length }]) {
    if (range.start - offset >= MIN_OMISSION_LENGTH) omissions.push([offset, range.start]);
    offset = Math.max(offset, range.end);
  }
  return omissions;
}
