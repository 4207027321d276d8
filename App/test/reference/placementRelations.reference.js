import { Line3, Vector3 } from 'three';
import { readGeneratedJson } from '../../content/generatedFiles';
import { readReference } from './sharedData';

// The tolerances are model estimates: the standard states relations, not their precision.
const MAX_LEVEL_DIFFERENCE_METRES = 0.008;
/** An intercostal space curves, so one level on the chest spans a range of heights. */
const MAX_CHEST_LEVEL_DIFFERENCE_METRES = 0.015;
const MAX_VERTICAL_DEVIATION_METRES = 0.005;
const MAX_FRACTION_ERROR = 0.08;
const MAX_LANDMARK_DISTANCE_METRES = 0.003;
/** Bounds of one cun over the scales of a 1.72 m body. */
const CUN_RANGE_METRES = { min: 0.016, max: 0.036 };
/** One vertex stands for each of these lines, so a point on the line need not be on the vertex. */
const LINE_LANDMARK_NAMES = ['midaxillaryLine', 'tibialisAnteriorLateralBorder'];
/** This vertex is already on the radial side of its bone, so LU10 is not radial to it. */
const RADIAL_SIDE_LANDMARK_NAME = 'metacarpal1Midpoint';
/**
 * The aspect names the region and not the normal: the thumb is rotated (LU11), the dorsum of the
 * foot (BL63) and the anterior neck (TE16) include their sides, and GV28 is inside the lip.
 */
const ASPECT_EXEMPT_CODES = ['LU11', 'BL63', 'TE16', 'GV28'];

const { points: locationFacts } = readReference('location-facts.json');
const locations = {
  ...readGeneratedJson('landmarks.json'),
  ...readGeneratedJson('placements.json'),
};

const DISTAL_ON_ARM = getOffset('PC7', 'PC3').setZ(0).normalize();
const RADIAL = new Vector3(0, 0, 1).cross(DISTAL_ON_ARM);
const ARM_REGIONS = ['upperArm', 'elbow', 'forearm', 'wrist', 'hand', 'finger'];

function getPosition(name) {
  return new Vector3(...locations[name].position);
}

function getOffset(name, originName) {
  return getPosition(name).sub(getPosition(originName));
}

/** Returns the unit vectors that `term` combines: 'anteroinferior' gives anterior and inferior. */
function getDirections(term, region) {
  const isOnArm = ARM_REGIONS.includes(region);
  const lateral = isOnArm ? RADIAL : new Vector3(1, 0, 0);
  const distal = isOnArm ? DISTAL_ON_ARM : new Vector3(0, 0, 1);
  const dorsal = isOnArm ? new Vector3(0, 0, -1) : new Vector3(0, 1, 0);
  const axes = [
    [/anter/, /poster/, new Vector3(0, 0, 1)],
    [/super|above/, /infer|below/, new Vector3(0, 1, 0)],
    [/lateral|radial/, /medial|ulnar/, lateral],
    [/distal/, /proximal/, distal],
    [/dorsal/, /palmar|plantar/, dorsal],
  ];
  return axes.flatMap(([positivePattern, negativePattern, axis]) => {
    if (positivePattern.test(term)) return [axis.clone()];
    return negativePattern.test(term) ? [axis.clone().negate()] : [];
  });
}

function getCombinedDirection(term, region) {
  return getDirections(term, region)
    .reduce((sum, direction) => sum.add(direction))
    .normalize();
}

function getLevelAxis({ region, aspect }) {
  if (ARM_REGIONS.includes(region)) return DISTAL_ON_ARM;
  return region === 'head' && aspect === 'superior' ? new Vector3(0, 0, 1) : new Vector3(0, 1, 0);
}

/** Returns the facts of each relation that matches `pattern` and has a `target` on the body. */
function findRelations(pattern) {
  return locationFacts.flatMap((facts) =>
    Object.entries({ ...facts.relations, sameLevelAs: facts.sameLevelAs ?? [] })
      .filter(([relation]) => pattern.test(relation))
      .flatMap(([relation, targets]) =>
        [targets].flat().map((target) => ({ ...facts, relation, target })),
      )
      .filter(({ target }) => target in locations),
  );
}

test.each(findRelations(/^(sameLevelAs|levelWith)$/))('$code is level with $target', (facts) => {
  const difference = getOffset(facts.code, facts.target).dot(getLevelAxis(facts));

  expect(Math.abs(difference)).toBeLessThan(
    facts.region === 'chest' ? MAX_CHEST_LEVEL_DIFFERENCE_METRES : MAX_LEVEL_DIFFERENCE_METRES,
  );
});

test.each(findRelations(/^verticalWith$/))(
  '$code is vertically in line with $target',
  ({ code, target, aspect }) => {
    const { x, z } = getOffset(code, target);

    expect(Math.abs(aspect === 'lateral' ? z : x)).toBeLessThan(MAX_VERTICAL_DEVIATION_METRES);
  },
);

test.each(findRelations(/To$/).filter(({ target }) => target !== RADIAL_SIDE_LANDMARK_NAME))(
  '$code is $relation $target',
  ({ code, relation, target, region }) => {
    const offset = getOffset(code, target);
    const components = getDirections(relation, region).map((direction) => offset.dot(direction));

    expect(components).not.toEqual([]);
    expect(Math.min(...components)).toBeGreaterThan(0);
  },
);

test.each(findRelations(/^(on|in)$/).filter(({ target }) => !LINE_LANDMARK_NAMES.includes(target)))(
  '$code is $relation $target',
  ({ code, target }) => {
    expect(getOffset(code, target).length()).toBeLessThan(MAX_LANDMARK_DISTANCE_METRES);
  },
);

test.each(locationFacts.filter(({ code }) => !ASPECT_EXEMPT_CODES.includes(code)))(
  '$code faces the $aspect aspect',
  ({ code, aspect, region }) => {
    const direction = getCombinedDirection(aspect, region);

    expect(direction.dot(new Vector3(...locations[code].normal))).toBeGreaterThan(0);
  },
);

test.each(
  locationFacts.filter(
    ({ line }) => line?.fraction && line.from in locations && line.to in locations,
  ),
)('$code is at $line.fraction from $line.from to $line.to', ({ code, line }) => {
  const chord = new Line3(getPosition(line.from), getPosition(line.to));
  const fraction = chord.closestPointToPointParameter(getPosition(code), false);

  expect(Math.abs(fraction - line.fraction)).toBeLessThan(MAX_FRACTION_ERROR);
});

test.each(locationFacts.filter(({ secondaryOffset }) => secondaryOffset?.landmark in locations))(
  '$code is $secondaryOffset.direction of $secondaryOffset.landmark by the stated cun',
  ({ code, region, secondaryOffset: { landmark, direction, cun, fingerCun } }) => {
    const distance = getOffset(code, landmark).dot(getCombinedDirection(direction, region));
    const cunLength = distance / (cun ?? fingerCun);

    expect(cunLength).toBeGreaterThan(CUN_RANGE_METRES.min);
    expect(cunLength).toBeLessThan(CUN_RANGE_METRES.max);
  },
);
