import { createRequire } from 'node:module';
import path from 'node:path';
import { ACUPOINTS } from '../../content/acupoints/points';
import { readGeneratedJson } from '../../content/generatedFiles';
import { readReference, SHARED_DIRECTORY } from './sharedData';

const { checkPlacement } = createRequire(import.meta.url)(
  path.join(SHARED_DIRECTORY, 'reference', 'check-placement.cjs'),
);
const { points: locationFacts } = readReference('location-facts.json');
const rules = Object.fromEntries(ACUPOINTS.map(({ code, placement }) => [code, placement]));

// Explained in docs/point-placement.md.
const KNOWN_FAILURE_IDS = ['scalp-036'];

/** Expects each rule to contain `getExpectedFields(facts)`, for the points where that is truthy. */
function expectRulesToMatch(getExpectedFields) {
  const entries = locationFacts
    .map((facts) => [facts.code, getExpectedFields(facts)])
    .filter(([, fields]) => fields);

  expect(entries.length).toBeGreaterThan(0);
  expect(rules).toMatchObject(Object.fromEntries(entries));
}

test('only the documented constraints fail', () => {
  const positions = Object.fromEntries(
    Object.entries(readGeneratedJson('placements.json')).map(([code, { position }]) => [
      code,
      position,
    ]),
  );

  const { passedCount, failures } = checkPlacement(
    readReference('placement-constraints.json'),
    positions,
  );

  expect(failures.map(({ constraint }) => constraint.id)).toEqual(KNOWN_FAILURE_IDS);
  expect(passedCount).toBe(868 - KNOWN_FAILURE_IDS.length);
});

test('rules state the distances from the midline of the standard', () => {
  // BL9 is measured from GV17, which is on the midline.
  expectRulesToMatch(
    ({ code, lateralCun }) =>
      lateralCun && (code === 'BL9' ? { offsetCun: lateralCun } : { lateralCun }),
  );
});

test('rules state the offsets of the standard', () => {
  // The temporal hairline curves, so GB9 starts from its own landmark on it.
  const getOrigin = (code, offset) => (code === 'GB9' ? 'postauricularHairline' : offset.landmark);

  expectRulesToMatch(
    ({ code, offset }) => offset?.cun && { origin: getOrigin(code, offset), offsetCun: offset.cun },
  );
});

test('rules state the vertebrae of the standard', () => {
  expectRulesToMatch(
    ({ vertebra, spinousProcessBorder }) => spinousProcessBorder === 'inferior' && { vertebra },
  );
});

test.each(['intercostalSpace', 'sacralForamen'])('rules state each %s of the standard', (field) => {
  expectRulesToMatch((facts) => facts[field] && { [field]: facts[field] });
});

test('rules state the nail corners of the standard', () => {
  expectRulesToMatch(
    ({ nail }) => nail && { side: nail.side, offsetCun: nail.fingerCunFromCorner },
  );
});
