import { selectMentions } from './scanText.js';

const toRange = ([start, end]) => ({ start, end });

/**
 * Returns a statement for each match of `pattern` (flags d and g) in the masked text. Its group
 * `names` holds the points concerned, and its optional group `clause` their indications.
 */
export function findPatternStatements(scan, { pattern, kind }) {
  return Array.from(scan.maskedText.matchAll(pattern), ({ indices }) => ({
    kind,
    passage: toRange(indices[0]),
    clause: indices.groups.clause ? toRange(indices.groups.clause) : null,
    mentions: selectMentions(scan, ...indices.groups.names),
  }));
}
