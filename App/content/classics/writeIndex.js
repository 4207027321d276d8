// Regenerates the committed index from the editions: node App/content/classics/writeIndex.js
import fs from 'node:fs';
import { loadEdition, prepareEditions, SUPPLY_INSTRUCTIONS } from './editions/index.js';
import { indexEdition } from './indexer/indexEdition.js';
import { OVERRIDES } from './indexer/overrides.js';
import { BOOK_IDS_BY_EDITION, formatIndex, getIndexPath } from './indexFiles.js';

const { isAvailable, reason } = await prepareEditions();
if (!isAvailable) {
  console.error(`The index needs the editions: ${reason}. ${SUPPLY_INSTRUCTIONS}`);
  process.exit(1);
}

for (const editionId of Object.keys(BOOK_IDS_BY_EDITION)) {
  const chapters = indexEdition(loadEdition(editionId), OVERRIDES[editionId]);
  fs.writeFileSync(getIndexPath(editionId), formatIndex(chapters));
  const mentions = chapters.flatMap(({ statements }) => statements.flatMap((s) => s.mentions));
  const pointCount = new Set(mentions.map(({ pointCode }) => pointCode)).size;
  console.log(`${editionId}: ${mentions.length} links to ${pointCount} points`);
}
