import { splitPinyin } from '../../content/atlas/splitPinyin';
import {
  getMeridian,
  getPoint,
  getPoints,
  getPointTexts,
  getServingPoint,
  searchPoints,
} from '../../src/domain/atlas';
import { readReference } from './sharedData';

const { points: referencePoints, additionalPoints } = readReference('acupoints.json');
const { vessels } = readReference('extraordinary-vessels.json');
const locationFacts = readReference('location-facts.json');

test('the point set is the 361 WHO points and GV24+', () => {
  const expectedCodes = [...referencePoints, ...additionalPoints].map((point) => point.code);

  expect(
    getPoints()
      .map((point) => point.code)
      .sort(),
  ).toEqual(expectedCodes.sort());
});

test('names, aliases, elements and categories equal the reference', () => {
  expect(referencePoints.map(({ code }) => getPoint(code))).toMatchObject(
    referencePoints.map((point) => ({
      meridianId: point.meridianId,
      nameZh: point.nameSimplified,
      nameTraditional: point.nameTraditional,
      pinyin: point.pinyin,
      aliases: point.aliases.map((alias) => alias.name),
      fiveElement: point.fiveElement,
      categories: point.categories.map(({ greatConnecting, ...category }) => ({
        ...category,
        ...(greatConnecting && { isGreatConnecting: true }),
      })),
    })),
  );
});

test('crossings include the required meridians and only allowed ones', () => {
  const violations = referencePoints.filter(({ code, intersection }) => {
    const { required, allowed } = intersection ?? { required: [], allowed: [] };
    const actualIds = getPoint(code).intersectingMeridianIds;
    return (
      !required.every((id) => actualIds.includes(id)) ||
      !actualIds.every((id) => allowed.includes(id))
    );
  });

  expect(violations).toEqual([]);
});

test('pinyin syllables equal the reference', () => {
  expect(referencePoints.map((point) => splitPinyin(point.pinyin))).toEqual(
    referencePoints.map((point) => point.pinyinSyllables.flatMap(splitPinyin)),
  );
});

test('search ranks a point first for each variant of its name and pinyin', () => {
  const misses = referencePoints.flatMap(({ code, traditionalVariants, pinyinVariants }) =>
    [...traditionalVariants, ...pinyinVariants].filter(
      (variant) => searchPoints(variant)[0]?.code !== code,
    ),
  );

  expect(misses).toEqual([]);
});

test.each(vessels)('the $id vessel equals the reference', (vessel) => {
  expect({
    ...getMeridian(vessel.id),
    confluentPoint: getServingPoint(vessel.id, 'confluent').code,
    cleftPoint: getServingPoint(vessel.id, 'cleft')?.code ?? null,
  }).toMatchObject({
    nameZh: vessel.nameSimplified,
    pointCodes: vessel.points,
    confluentPoint: vessel.confluentPoint,
    cleftPoint: vessel.cleftPoint,
  });
});

test('a note accompanies each difference in position and each alternative location', () => {
  const codes = [
    ...locationFacts.disagreements
      .filter(({ kind }) => kind === 'position')
      .flatMap((item) => item.codes),
    ...locationFacts.alternativeLocations.map(({ code }) => code),
  ];

  expect(codes.filter((code) => !getPointTexts(code).note)).toEqual([]);
});
