import { POINT_DESCRIPTIONS } from '../acupoints/descriptions/index.js';
import { ACUPOINTS } from '../acupoints/points/index.js';
import { readGeneratedJson, writeGeneratedJson } from '../generatedFiles.js';
import { MERIDIANS } from '../meridians/definitions.js';
import { MERIDIAN_DESCRIPTIONS } from '../meridians/descriptions.js';
import { createSearchIndex } from './createSearchIndex.js';

function createPointRecord(point, { position, normal, isMidline }) {
  return {
    code: point.code,
    otherCodes: point.otherCodes,
    nameZh: point.nameZh,
    nameTraditional: point.nameTraditional,
    nameEn: point.nameEn,
    pinyin: point.pinyin,
    aliases: point.aliases,
    meridianId: point.meridianId,
    position,
    normal,
    isMidline,
    fiveElement: point.fiveElement,
    categories: point.categories,
    intersectingMeridianIds: point.intersectingMeridianIds,
  };
}

function createTexts() {
  return {
    points: Object.fromEntries(
      ACUPOINTS.map(({ code }) => {
        const { location, note, cautions = [] } = POINT_DESCRIPTIONS[code];
        return [code, { location, note, cautions }];
      }),
    ),
    courses: Object.fromEntries(MERIDIANS.map(({ id }) => [id, MERIDIAN_DESCRIPTIONS[id].course])),
  };
}

/** Writes the records needed at start-up, and the texts and search index that load on first use. */
export function buildAtlas() {
  const placements = readGeneratedJson('placements.json');
  const points = ACUPOINTS.map((point) => ({
    ...point,
    nameEn: POINT_DESCRIPTIONS[point.code].nameEn,
  }));
  const meridians = MERIDIANS.map((meridian) => ({
    ...meridian,
    nameEn: MERIDIAN_DESCRIPTIONS[meridian.id].nameEn,
  }));

  writeGeneratedJson('atlas.json', {
    points: points.map((point) => createPointRecord(point, placements[point.code])),
    meridians,
  });
  writeGeneratedJson('atlas-texts.json', createTexts());
  writeGeneratedJson('search-index.json', createSearchIndex(points, meridians));
}
