import { expect } from '@playwright/test';
import { findPixels, readScenePixels } from './viewport.js';

/** Lit tissue as it appears through the skin at its default opacity. */
const LIVER_COLOR = '#8F5749';
const LIVER_COLOR_TOLERANCE = 6;
const LUNG_COLOR = '#CD9898';

export function findLiverPixels(image) {
  return findPixels(image, LIVER_COLOR, LIVER_COLOR_TOLERANCE);
}

export function findLungPixels(image) {
  return findPixels(image, LUNG_COLOR);
}

export function getMedianPoint(pixels) {
  const getMedian = (axis) =>
    pixels.map((pixel) => pixel[axis]).sort((a, b) => a - b)[pixels.length >> 1];
  return { x: getMedian('x'), y: getMedian('y') };
}

export function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).tap();
}

/** Turns see-through on, and returns the scene's pixels once the organs are drawn and still. */
export async function enableSeeThrough(page, switchName = 'See-through') {
  await tapControl(page, 'switch', switchName);
  let image = await readScenePixels(page);
  await expect
    .poll(async () => {
      const previousImage = image;
      image = await readScenePixels(page);
      return findLungPixels(image).length > 100 && image.data.equals(previousImage.data);
    })
    .toBe(true);
  return image;
}
