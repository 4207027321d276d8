import { abridgePassage } from '../../src/domain/classics/omissions.js';
import { simplifyText } from '../classics/editions/simplifyText.js';

const MAX_LEAD_LENGTH = 44;

/**
 * Returns `passage` as an excerpt: a lead of at most MAX_LEAD_LENGTH characters that ends at a
 * sentence, or failing that at a clause, and the rest omitted.
 */
export function abridgeToLead(passage) {
  if (passage.length <= MAX_LEAD_LENGTH) return abridgePassage(passage, []);
  const longestLead = passage.slice(0, MAX_LEAD_LENGTH);
  const leadLength = longestLead.lastIndexOf(longestLead.includes('。') ? '。' : '，') + 1;
  return abridgePassage(passage, [[leadLength, passage.length]]);
}

function createPassage({ chapterNumber, extractPassage }, edition) {
  const chapter = edition.chapters.find(({ number }) => number === chapterNumber);
  const passage = extractPassage(chapter.text);
  return { original: abridgeToLead(passage), simplified: abridgeToLead(simplifyText(passage)) };
}

/** Returns the readings by id. With a null `edition`, each has its summary and a null `passage`. */
export function createReadings(definitions, edition) {
  return Object.fromEntries(
    definitions.map((definition) => [
      definition.id,
      {
        chapterNumber: definition.chapterNumber,
        summary: definition.summary,
        passage: edition && createPassage(definition, edition),
      },
    ]),
  );
}
