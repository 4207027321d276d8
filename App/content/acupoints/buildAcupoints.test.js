import { DoubleSide, Ray, Vector3 } from 'three';
import { loadBody } from '../body/loadBody';
import { readGeneratedJson } from '../generatedFiles';
import { getRuleCunValues } from './getRuleCunValues';
import { LANDMARKS } from './landmarks';
import { ACUPOINTS } from './points';

const { bvh, arrays } = loadBody();
const placements = readGeneratedJson('placements.json');
const guides = readGeneratedJson('guides.json');

function findCodes(predicate) {
  return ACUPOINTS.filter(predicate).map(({ code }) => code);
}

function measureDistance(a, b) {
  return new Vector3(...a).distanceTo(new Vector3(...b));
}

function isOffSkin(position) {
  return bvh.closestPointToPoint(new Vector3(...position)).distance > 0.0001;
}

describe('placements', () => {
  test('every point is within 0.1 mm of the skin', () => {
    expect(findCodes(({ code }) => isOffSkin(placements[code].position))).toEqual([]);
  });

  test('only the points of GV and CV are on the midline', () => {
    expect(findCodes(({ code }) => placements[code].isMidline)).toEqual(
      findCodes(({ meridianId }) => ['GV', 'CV'].includes(meridianId)),
    );
  });

  test('no point is on the right side', () => {
    expect(findCodes(({ code }) => placements[code].position[0] < 0)).toEqual([]);
  });

  test('no two points are within 5 mm of each other', () => {
    const hasNeighbour = ({ code }) =>
      Object.entries(placements).some(
        ([otherCode, other]) =>
          otherCode !== code && measureDistance(other.position, placements[code].position) < 0.005,
      );

    expect(findCodes(hasNeighbour)).toEqual([]);
  });

  test('the landmark of GV28 is inside the mouth', () => {
    expect(arrays.isInterior[LANDMARKS.upperLipFrenulum.vertexIndex]).toBe(1);
  });

  test.each(['CV1', 'GV1', 'HT1', 'KI1'])('nothing hides %s along its normal', (code) => {
    const { position, normal } = placements[code];
    const ray = new Ray(new Vector3(...position), new Vector3(...normal)).recast(0.001);

    expect(bvh.raycastFirst(ray, DoubleSide, 0, 0.25)).toBeNull();
  });
});

describe('guides', () => {
  test('every guide has a primary mark labelled in both languages', () => {
    const isLabelled = ({ isPrimary, label }) => isPrimary && label.en && label.zh;

    expect(findCodes(({ code }) => !guides[code].marks.some(isLabelled))).toEqual([]);
  });

  test('the rulers show the cun distances of the rule', () => {
    const getRulerCunValues = ({ code }) =>
      guides[code].rulers.flatMap(({ cun }) => cun ?? []).sort((a, b) => a - b);

    expect(ACUPOINTS.map(getRulerCunValues)).toEqual(
      ACUPOINTS.map(({ placement }) => getRuleCunValues(placement)),
    );
  });

  test('the last ruler measures to the point, unless the point is set off from a landmark', () => {
    const missesPoint = ({ code, placement }) => {
      const ruler = guides[code].rulers.at(-1);
      if (!ruler || placement.medialTo) return false;
      return (
        measureDistance(ruler.path[ruler.measuredRange[1]], placements[code].position) > 0.0001
      );
    };

    expect(findCodes(missesPoint)).toEqual([]);
  });

  test('every ruler sample is on the skin', () => {
    expect(
      findCodes(({ code }) => guides[code].rulers.some(({ path }) => path.some(isOffSkin))),
    ).toEqual([]);
  });

  test('no ruler has a gap of more than 20 mm', () => {
    const hasGap = ({ path }) =>
      path.slice(1).some((position, index) => measureDistance(position, path[index]) > 0.02);

    expect(findCodes(({ code }) => guides[code].rulers.some(hasGap))).toEqual([]);
  });
});
