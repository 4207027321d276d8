import { loadBody } from '../../body/loadBody';
import { ACUPOINTS } from '../points';
import { createSolver } from './createSolver';

const body = loadBody();
const { solveRule, resolve, getCunLength } = createSolver(body, ACUPOINTS);

function solvePosition(rule) {
  return solveRule(rule).point.position;
}

function getPrimaryLabels(rule) {
  return solveRule(rule)
    .marks.filter((mark) => mark.isPrimary)
    .map((mark) => mark.label);
}

describe('cun scales', () => {
  test('12 cun above the wrist crease is the cubital crease', () => {
    const position = solvePosition({
      type: 'segment',
      line: 'forearmPalmarMidline',
      origin: 'palmarWristCrease',
      direction: 'above',
      offsetCun: 12,
    });

    expect(position.distanceTo(resolve('PC3').position)).toBeLessThan(0.002);
  });

  test('12 cun above the anterior hairline is the posterior hairline', () => {
    const position = solvePosition({
      type: 'scalp',
      origin: 'anteriorHairline',
      direction: 'above',
      offsetCun: 12,
    });

    expect(position.distanceTo(resolve('posteriorHairline').position)).toBeLessThan(0.001);
  });

  test.each([
    ['above', 8, 'xiphisternalJunction'],
    ['below', 5, 'pubicSymphysisSuperiorBorder'],
  ])('%s the umbilicus, %d cun reach %s', (direction, offsetCun, landmark) => {
    const position = solvePosition({ type: 'abdomen', origin: 'umbilicus', direction, offsetCun });

    expect(position.distanceTo(resolve(landmark).position)).toBeLessThan(0.001);
  });

  test('4 cun lateral in intercostal space 4 is the nipple', () => {
    const position = solvePosition({ type: 'chest', intercostalSpace: 4, lateralCun: 4 });

    expect(position.distanceTo(resolve('nippleCentre').position)).toBeLessThan(0.002);
  });

  test('an offset on flat skin covers its cun distance', () => {
    const position = solvePosition({
      type: 'offset',
      origin: 'SP6',
      direction: 'superior',
      offsetCun: 1,
      scale: 'lowerLegMedial',
      aspect: 'medial',
    });

    expect(position.distanceTo(resolve('SP6').position)).toBeCloseTo(
      getCunLength('lowerLegMedial'),
      3,
    );
  });
});

test('an intersection takes x from one reference and y from the other', () => {
  const position = solvePosition({
    type: 'intersection',
    verticalWith: 'pupilLine',
    levelWith: 'noseTip',
    aspect: 'anterior',
  });

  expect(position.x).toBeCloseTo(resolve('pupilLine').position.x, 5);
  expect(position.y).toBeCloseTo(resolve('noseTip').position.y, 5);
});

test('a nail point is further from the centre of the nail than its corner', () => {
  const position = solvePosition({
    type: 'nail',
    digit: 'indexFinger',
    side: 'radial',
    offsetCun: 0.1,
  });
  const nailPosition = resolve('indexFingerNail').position;

  expect(position.distanceTo(nailPosition)).toBeGreaterThan(
    resolve('indexFingerNailRadialCorner').position.distanceTo(nailPosition),
  );
});

test.each([
  [{ type: 'back', vertebra: 'L2', lateralCun: 1.5 }, 'L2', '第2腰椎'],
  [{ type: 'chest', intercostalSpace: 3 }, 'Intercostal space 3', '第3肋间隙'],
  [{ type: 'midaxillary', intercostalSpace: 6 }, 'Intercostal space 6', '第6肋间隙'],
  [{ type: 'sacrum', sacralForamen: 2 }, 'Sacral foramen 2', '第2骶后孔'],
  [{ type: 'landmark', landmark: 'noseTip' }, 'Tip of the nose', '鼻尖'],
  [{ type: 'landmark', landmark: 'ST35' }, 'ST35', '犊鼻'],
])('the primary mark of %j is %s', (rule, en, zh) => {
  expect(getPrimaryLabels(rule)).toEqual([{ en, zh }]);
});

describe('invalid rules', () => {
  test.each([
    [{ type: 'coordinates' }, 'unknown rule type "coordinates"'],
    [{ type: 'landmark', landmark: 'elbow' }, 'unknown landmark or point "elbow"'],
    [{ type: 'back', vertebra: 'T13' }, 'unknown vertebra "T13"'],
    [{ type: 'chest', intercostalSpace: 12 }, 'unknown intercostal space "12"'],
    [{ type: 'segment', line: 'shin', origin: 'ST35' }, 'unknown line "shin"'],
    [{ type: 'abdomen', origin: 'umbilicus', offsetCun: 1 }, 'unknown direction "undefined"'],
  ])('%j is refused', (rule, expectedMessage) => {
    expect(() => solveRule(rule)).toThrow(expectedMessage);
  });

  test('a circular reference is reported with the points that form it', () => {
    const solver = createSolver(body, [
      { code: 'A1', placement: { type: 'landmark', landmark: 'A2' } },
      { code: 'A2', placement: { type: 'landmark', landmark: 'A1' } },
    ]);

    expect(() => solver.solveAcupoint('A1')).toThrow(
      'placement of A1: placement of A2: circular reference to A1',
    );
  });
});
