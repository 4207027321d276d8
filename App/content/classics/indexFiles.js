import fs from 'node:fs';
import path from 'node:path';
import { CONTENT_DIRECTORY } from '../paths.js';

const INDEX_DIRECTORY = path.join(CONTENT_DIRECTORY, 'classics', 'index');
const HEADER = 'kind\tpassage\tclause\tpoints\tindications';

/** The indexed editions and their books. The second edition of zisheng fills a lacuna. */
export const BOOK_IDS_BY_EDITION = {
  lingshu: 'lingshu',
  jiayi: 'jiayi',
  dacheng: 'dacheng',
  zisheng: 'zisheng',
  'zisheng-punctuated': 'zisheng',
  daquan: 'daquan',
  wendui: 'wendui',
  juying: 'juying',
};

const formatRange = ({ start, end }) => `${start}-${end}`;

function parseRange(text) {
  const [start, end] = text.split('-').map(Number);
  return { start, end };
}

function formatStatement({ kind, passage, clause, mentions, indicationIds }) {
  return [
    kind,
    formatRange(passage),
    clause ? formatRange(clause) : '-',
    mentions.map((mention) => `${mention.pointCode}@${formatRange(mention)}`).join(' '),
    indicationIds.join(' ') || '-',
  ].join('\t');
}

function parseStatement([kind, passage, clause, mentions, indicationIds]) {
  return {
    kind,
    passage: parseRange(passage),
    clause: clause === '-' ? null : parseRange(clause),
    mentions: mentions.split(' ').map((mention) => {
      const [pointCode, range] = mention.split('@');
      return { pointCode, ...parseRange(range) };
    }),
    indicationIds: indicationIds === '-' ? [] : indicationIds.split(' '),
  };
}

/**
 * Formats `[{ chapterIndex, volume, number, title, statements }]` as tab-separated rows: a
 * `chapter` row, then one row for each of its statements. Ranges are code point offsets into the
 * chapter's text.
 */
export function formatIndex(chapters) {
  const rows = chapters.flatMap(({ chapterIndex, volume, number, title, statements }) => [
    ['chapter', chapterIndex, volume ?? '-', number ?? '-', title || '-'].join('\t'),
    ...statements.map(formatStatement),
  ]);
  return [HEADER, ...rows, ''].join('\n');
}

export function parseIndex(source) {
  const chapters = [];
  for (const row of source.trim().split(/\r?\n/).slice(1)) {
    const fields = row.split('\t');
    if (fields[0] === 'chapter') {
      const [, chapterIndex, volume, number, title] = fields;
      chapters.push({
        chapterIndex: Number(chapterIndex),
        volume: Number(volume) || null,
        number: Number(number) || null,
        title: title === '-' ? '' : title,
        statements: [],
      });
    } else {
      chapters.at(-1).statements.push(parseStatement(fields));
    }
  }
  return chapters;
}

export function getIndexPath(editionId) {
  return path.join(INDEX_DIRECTORY, `${editionId}.tsv`);
}

export function readIndex(editionId) {
  return parseIndex(fs.readFileSync(getIndexPath(editionId), 'utf8'));
}
