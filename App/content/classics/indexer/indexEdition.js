import { toSearchText } from '../editions/simplifyText.js';
import { CHAPTER_RULES } from './chapterRules.js';
import { HOMONYMS, resolveByClause, resolveByEntry } from './homonyms.js';
import { scanText } from './scanText.js';
import { tagIndications } from './tagIndications.js';

/** A name that only locates another spot, as in "one cun below A". */
const LOCATION_PATTERN =
  /^穴?(?:之[上下前后端]|[上下前后旁傍][各]?[一二三四五半][寸分]|[上下]寸半|上旋毛|数节|两[旁傍边])/;
/** Works whose sections have titles, such as 手部, that say little alone. */
const COLLECTION_TITLE_PATTERN = /^(?:雜病歌|治病要穴|續增治法|名醫治法)/;
const ENTRY_OPENING_LENGTH = 30;

function isRuleApplicable({ title, parentTitle, volumes }, chapter) {
  return (
    (!title || title.test(toSearchText(chapter.title))) &&
    (!parentTitle || parentTitle.test(toSearchText(chapter.parentTitle ?? ''))) &&
    (!volumes || volumes.includes(chapter.volume))
  );
}

function trimRange({ start, end }, text) {
  const slice = text.slice(start, end);
  return {
    start: start + slice.match(/^(?:[\s，。、；：』」）]|（[^）]*）)*/)[0].length,
    end: end - slice.match(/[\s，、；：（]*$/)[0].length,
  };
}

function resolvePointCode({ name, pointCode, start, end }, statement, { scan, rule, chapter }) {
  if (rule.codesByName?.[name] !== undefined) return rule.codesByName[name];
  const isEntry = statement.kind === 'entry';
  if (!isEntry && LOCATION_PATTERN.test(scan.text.slice(end))) return null;
  if (pointCode || !HOMONYMS[name]) return pointCode;
  if (isEntry && !rule.kind) {
    const opening = scan.text.slice(start, start + ENTRY_OPENING_LENGTH);
    return resolveByEntry(name, toSearchText(chapter.title), opening);
  }
  const context = statement.clause ?? statement.passage;
  return resolveByClause(name, scan.maskedText.slice(context.start, context.end));
}

function completeStatement(statement, context) {
  const { scan, rule, overrides } = context;
  const passage = trimRange(statement.passage, scan.text);
  const clause = statement.clause && {
    start: Math.max(statement.clause.start, passage.start),
    end: Math.min(statement.clause.end, passage.end),
  };
  const mentions = statement.mentions
    .map((mention) => {
      const override = overrides.find(({ offset }) => offset === mention.start);
      const pointCode = override
        ? override.pointCode
        : resolvePointCode(mention, statement, context);
      return { pointCode, start: mention.start, end: mention.end };
    })
    .filter(({ pointCode }) => pointCode && (rule.pointCodes?.includes(pointCode) ?? true))
    .filter(
      ({ pointCode }, index, all) => all.findIndex((m) => m.pointCode === pointCode) === index,
    );
  const indicationIds = clause
    ? tagIndications(scan.maskedText.slice(clause.start, clause.end))
    : [];
  return {
    kind: rule.kind ?? statement.kind,
    passage,
    clause: statement.kind === 'entry' && indicationIds.length === 0 ? null : clause,
    mentions,
    indicationIds,
  };
}

/**
 * Returns the index of `edition` in the form that formatIndex takes. `overrides` are
 * `[{ chapterIndex, offset, pointCode }]`.
 */
export function indexEdition(edition, overrides = []) {
  return edition.chapters
    .map((chapter, chapterIndex) => {
      const rules = CHAPTER_RULES[edition.id].filter((rule) => isRuleApplicable(rule, chapter));
      const scan = rules.length > 0 && scanText(toSearchText(chapter.text), edition.id);
      const chapterOverrides = overrides.filter((item) => item.chapterIndex === chapterIndex);
      const statements = rules
        .flatMap((rule) =>
          rule
            .find(scan, rule)
            .map((statement) =>
              completeStatement(statement, { scan, rule, chapter, overrides: chapterOverrides }),
            ),
        )
        .filter(({ kind, mentions, indicationIds }) => {
          return mentions.length > 0 && (kind !== 'verse' || indicationIds.length > 0);
        })
        .sort((a, b) => a.passage.start - b.passage.start);
      const { volume, number } = chapter;
      return { chapterIndex, volume, number, title: getCitedTitle(chapter), statements };
    })
    .filter(({ statements }) => statements.length > 0);
}

/** Returns the title without notes and ordinal. A question that serves as a heading is no title. */
function getCitedTitle({ title, parentTitle, number }) {
  if (/^[或問]曰/.test(title)) return '';
  const removeNotes = (text) => text.replace(/（.*/, '').replace(/\s+/g, '、');
  const ownTitle = removeNotes(number ? title.replace(/第[一二三四五六七八九十]+$/, '') : title);
  return COLLECTION_TITLE_PATTERN.test(parentTitle)
    ? `${removeNotes(parentTitle)}·${ownTitle}`
    : ownTitle;
}
