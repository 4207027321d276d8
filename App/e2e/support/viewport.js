/** Touch gestures on the 3D scene, and its rendered pixels. Points are `{ x, y }` on the page. */
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

const CANVAS_ONLY_STYLE =
  'body * { visibility: hidden !important } canvas { visibility: visible !important }';
const GESTURE_STEP_COUNT = 12;
const FLING_TIMEOUT_MS = 350;
const COLOR_TOLERANCE = 14;

/** Waits until the first frame is on screen and the camera is still. */
export async function waitForScene(page) {
  const scene = page.getByTestId('atlas-scene');
  await scene.locator('[data-testid="scene-labels"]:not([aria-hidden="true"])').waitFor();
  await expect(scene.getByRole('progressbar')).toHaveCount(0);
}

export async function openViewer(page, query = '') {
  await page.goto(`/atlas${query}`);
  await waitForScene(page);
}

/** Runs `action`, which must move the camera, and waits until the camera has stopped again. */
export async function moveCamera(page, action) {
  const movement = await page.getByTestId('scene-labels').evaluateHandle((labels) => {
    const state = { hasStarted: false };
    const observer = new MutationObserver(() => (state.hasStarted = true));
    observer.observe(labels, { attributeFilter: ['aria-hidden'] });
    return state;
  });
  await action();
  await page.waitForFunction(({ hasStarted }) => hasStarted, movement);
  await waitForScene(page);
}

/** Chooses a side or region view by its English name, from the bar or the menu that holds it. */
export async function showView(page, name) {
  await moveCamera(page, async () => {
    const barButton = page.getByRole('button', { name, exact: true });
    if (await barButton.isVisible()) return barButton.tap();
    await page.getByRole('button', { name: /^(Views|Region)$/ }).tap();
    return page.getByRole('menuitem', { name, exact: true }).tap();
  });
}

/** Returns the point codes of the labels on screen. */
export async function getLabelledCodes(page) {
  const labels = page.getByTestId(/^scene-label-(point|selected)$/);
  const names = await labels.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel),
  );
  return names.map((name) => name.split(' ').at(-1));
}

/** Returns what the Canvas shows, without the labels and controls over it, one pixel to a dp. */
export async function readScenePixels(page) {
  return PNG.sync.read(await page.screenshot({ style: CANVAS_ONLY_STYLE, scale: 'css' }));
}

function parseHexColor(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns `{ x, y, rgb }` for each pixel of `image` within `tolerance` of `hexColor` per channel. */
export function findPixels({ width, data }, hexColor, tolerance = COLOR_TOLERANCE) {
  const expectedRgb = parseHexColor(hexColor);
  const pixels = [];
  for (let index = 0; index < data.length / 4; index++) {
    const isMatch = expectedRgb.every(
      (value, channel) => Math.abs(data[index * 4 + channel] - value) <= tolerance,
    );
    if (!isMatch) continue;
    const rgb = [...data.subarray(index * 4, index * 4 + 3)];
    pixels.push({ x: index % width, y: Math.floor(index / width), rgb });
  }
  return pixels;
}

export async function countScenePixels(page, hexColor, tolerance) {
  return findPixels(await readScenePixels(page), hexColor, tolerance).length;
}

/** Returns the centres of the markers filled with `hexColor`, from the top of the page down. */
export async function findMarkers(page, hexColor) {
  const maxDiameter = 16;
  const clusters = [];
  for (const pixel of findPixels(await readScenePixels(page), hexColor)) {
    const cluster = clusters.find(
      ([{ x, y }]) => Math.hypot(x - pixel.x, y - pixel.y) < maxDiameter,
    );
    if (cluster) cluster.push(pixel);
    else clusters.push([pixel]);
  }
  const getMean = (pixels, axis) =>
    pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length + 0.5;
  return clusters.map((pixels) => ({ x: getMean(pixels, 'x'), y: getMean(pixels, 'y') }));
}

/** Returns the fraction of the pixels that differ visibly between two images of one size. */
export function getDifferenceRatio(a, b) {
  let differentCount = 0;
  for (let offset = 0; offset < a.data.length; offset += 4) {
    if (Math.abs(a.data[offset] - b.data[offset]) > COLOR_TOLERANCE) differentCount += 1;
  }
  return differentCount / (a.width * a.height);
}

async function withTouchscreen(page, perform) {
  const session = await page.context().newCDPSession(page);
  await perform((type, points = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    }),
  );
  await session.detach();
}

/**
 * Moves one finger along each `[start, end]` of `paths` at once. Unless `isFling`, the fingers
 * stop before they lift, so that there is no inertia.
 */
function dragFingers(page, paths, { isFling = false, stepCount = GESTURE_STEP_COUNT } = {}) {
  const getPoints = (fraction) =>
    paths.map(([start, end]) => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  return withTouchscreen(page, async (dispatch) => {
    await dispatch('touchStart', getPoints(0));
    for (let step = 1; step <= stepCount; step++) {
      await dispatch('touchMove', getPoints(step / stepCount));
    }
    if (!isFling) await page.waitForTimeout(FLING_TIMEOUT_MS);
    await dispatch('touchEnd');
  });
}

export function drag(page, start, end, options) {
  return dragFingers(page, [[start, end]], options);
}

/** Moves two fingers from `startSpan` to `endSpan` dp apart, above and below `center`. */
export function pinch(page, center, startSpan, endSpan) {
  const getPoint = (offset) => ({ x: center.x, y: center.y + offset / 2 });
  const paths = [-1, 1].map((sign) => [getPoint(sign * startSpan), getPoint(sign * endSpan)]);
  return dragFingers(page, paths);
}

/** The four events are queued together, so that a busy machine cannot delay the second tap. */
export function doubleTap(page, point) {
  return withTouchscreen(page, (dispatch) =>
    Promise.all([1, 2].flatMap(() => [dispatch('touchStart', [point]), dispatch('touchEnd')])),
  );
}

/** Runs `action` with the layers panel open, and closes it again on a phone, where it is a drawer. */
export async function editLayers(page, action) {
  const openButton = page.getByRole('button', { name: 'Layers', exact: true });
  const isClosed = await openButton.isVisible();
  if (isClosed) await openButton.tap();
  await action();
  if (isClosed) await page.getByRole('button', { name: 'Close', exact: true }).first().tap();
  await waitForScene(page);
}

export function toggleLayer(page, name) {
  return page.getByRole('checkbox', { name, exact: true }).tap();
}

/** Clears the layers, then enables the meridians or categories with these English `names`. */
export function showOnlyLayers(page, names) {
  return editLayers(page, async () => {
    await page.getByRole('button', { name: 'Clear', exact: true }).tap();
    for (const name of names) await toggleLayer(page, name);
  });
}

/** From the next page load, the first GPU upload reports GL_OUT_OF_MEMORY. Dispose to stop. */
export function failNextUpload(page) {
  return page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    const { getError } = prototype;
    prototype.getError = function reportOutOfMemoryOnce() {
      prototype.getError = getError;
      return prototype.OUT_OF_MEMORY;
    };
  });
}
