import { Ray, Vector3 } from 'three';
import { createFakeServices } from '../../../test/createFakeServices';
import { ORGAN_IDS } from '../../domain/anatomy';
import { loadAnatomy } from './loadAnatomy';
import { pickOrgan } from './pickOrgan';

function createFrontRay(x, y) {
  return new Ray(new Vector3(x, y, 1), new Vector3(0, 0, -1));
}

describe.each(['full', 'low'])('at %s detail', (detailLevel) => {
  let anatomy;
  beforeAll(async () => {
    anatomy = await loadAnatomy(createFakeServices().loadAssetBytes, detailLevel);
  });

  test.each([
    ['liver', -0.06, 1.19],
    ['heart', 0.025, 1.29],
    ['lung', -0.07, 1.34],
    ['stomach', 0.06, 1.15],
    ['bladder', 0, 0.882],
  ])('picks the %s from the front, through the triple burner', (expected, x, y) => {
    expect(pickOrgan(anatomy, createFrontRay(x, y), ORGAN_IDS)).toBe(expected);
  });

  test('picks the organ behind a hidden one', () => {
    expect(pickOrgan(anatomy, createFrontRay(-0.06, 1.19), ['lung'])).toBe('lung');
  });

  test('picks the triple burner where no other visible organ is', () => {
    expect(pickOrgan(anatomy, createFrontRay(-0.06, 1.19), ['heart', 'tripleBurner'])).toBe(
      'tripleBurner',
    );
  });

  test('returns null outside the trunk', () => {
    expect(pickOrgan(anatomy, createFrontRay(0.1, 0.5), ORGAN_IDS)).toBeNull();
  });
});
