import { PNG } from 'pngjs';
import { PEN_COLORS } from '../src/theme/drawingTokens.js';
import { VIEWPORT_COLORS } from '../src/theme/tokens.js';
import { drawStroke, getTrunkPoint } from './support/drawingSteps.js';
import { expect, test } from './support/fixtures.js';
import {
  countScenePixels,
  failNextUpload,
  findPixels,
  openViewer,
  pinch,
  readScenePixels,
  showView,
  waitForScene,
} from './support/viewport.js';

const MIN_STROKE_PIXEL_COUNT = 50;

const countInk = (page, colorName) => countScenePixels(page, PEN_COLORS[colorName], 6);

async function expectInk(page, colorName) {
  await expect.poll(() => countInk(page, colorName)).toBeGreaterThan(MIN_STROKE_PIXEL_COUNT);
}

async function saveLesson(page) {
  await drawStroke(page, 'Red', -20);
  await drawStroke(page, 'Green', 20);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lesson 1');
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('Saved “Lesson 1”')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await openViewer(page);
  await page.getByRole('switch', { name: 'Draw' }).tap();
});

test('acceptance check 6: a saved annotation reopens with both strokes after a restart', async ({
  page,
}) => {
  await saveLesson(page);
  await page.reload();
  await page.getByRole('button', { name: 'Close drawing' }).tap();
  await expect.poll(() => countInk(page, 'red')).toBe(0);

  await page.getByRole('tab', { name: 'Saved' }).tap();
  await page.getByRole('button', { name: 'Open Lesson 1' }).tap();

  await waitForScene(page);
  await expectInk(page, 'red');
  await expectInk(page, 'green');
});

test('acceptance check 7: deleting the only annotation shows the empty state', async ({ page }) => {
  await saveLesson(page);
  await page.goto('/saved');

  await page.getByRole('button', { name: 'Actions for Lesson 1' }).tap();
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  const emptyState = page.getByText('No saved views yet. Use Save in the viewer.');
  await expect(emptyState).toBeVisible();
  await page.reload();
  await expect(emptyState).toBeVisible();
});

test('the thumbnail shows the body', async ({ page }) => {
  await saveLesson(page);

  await page.goto('/saved');

  const thumbnail = page.getByTestId('thumbnail');
  const countSkinPixels = async () =>
    findPixels(PNG.sync.read(await thumbnail.screenshot()), VIEWPORT_COLORS.skin, 30).length;
  await expect.poll(countSkinPixels).toBeGreaterThan(500);
});

test('an unsaved draft survives a restart', async ({ page }) => {
  await drawStroke(page, 'Red', 0);
  await expectInk(page, 'red');

  await page.reload();

  await expectInk(page, 'red');
});

test('a stroke turns with the body', async ({ page }) => {
  await drawStroke(page, 'Red', 0);
  await expectInk(page, 'red');

  await showView(page, 'Back');

  expect(await countInk(page, 'red')).toBe(0);
});

test('a pinch in draw mode leaves no mark', async ({ page }) => {
  await pinch(page, await getTrunkPoint(page, 0, 0), 80, 160);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

async function getInkCenter(page) {
  await expectInk(page, 'red');
  const pixels = findPixels(await readScenePixels(page), PEN_COLORS.red, 6);
  const getMean = (axis) => pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  return { x: getMean('x'), y: getMean('y') };
}

async function restartAtDetail(page, detailLevel) {
  const failure = detailLevel === 'low' ? await failNextUpload(page) : null;
  const meshRequest = page.waitForRequest(new RegExp(`body-${detailLevel}`), { timeout: 0 });
  await page.reload();
  await meshRequest;
  await waitForScene(page);
  await failure?.dispose();
}

for (const [drawnDetail, shownDetail] of [
  ['full', 'low'],
  ['low', 'full'],
]) {
  test(`a stroke drawn at ${drawnDetail} detail keeps its position at ${shownDetail} detail`, async ({
    page,
  }) => {
    await restartAtDetail(page, drawnDetail);
    await page.getByRole('switch', { name: 'Draw' }).tap();
    await drawStroke(page, 'Red', 0);
    await page.getByRole('button', { name: 'Done' }).tap();
    const drawnCenter = await getInkCenter(page);

    await restartAtDetail(page, shownDetail);

    const shownCenter = await getInkCenter(page);
    expect(Math.hypot(shownCenter.x - drawnCenter.x, shownCenter.y - drawnCenter.y)).toBeLessThan(
      1,
    );
  });
}
