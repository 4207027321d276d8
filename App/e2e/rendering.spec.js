import { POINT_COLORS } from '../src/theme/tokens.js';
import { expect, test } from './support/fixtures.js';
import {
  countScenePixels,
  failNextUpload,
  getDifferenceRatio,
  moveCamera,
  openViewer,
  readScenePixels,
  showView,
  waitForScene,
} from './support/viewport.js';

const FAILED_REQUEST_ERROR = /Failed to load resource/;
const LOW_DETAIL_TOAST = /now shows less detail/;

/** Shows the head, so that a camera reset would be noticed, and returns its image. */
async function showHead(page) {
  await openViewer(page);
  await showView(page, 'Head');
  return readScenePixels(page);
}

async function expectSceneImage(page, expectedImage) {
  const getDifference = async () => getDifferenceRatio(await readScenePixels(page), expectedImage);
  await expect.poll(getDifference).toBe(0);
  await expect(page.getByText(LOW_DETAIL_TOAST)).toHaveCount(0);
}

test('the view survives leaving the tab', async ({ page }) => {
  const image = await showHead(page);

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('tab', { name: 'Atlas' }).tap();

  await expectSceneImage(page, image);
});

test('the view survives rotation', async ({ page, viewport }) => {
  const image = await showHead(page);

  const rotatedViewport = { width: viewport.height, height: viewport.width };
  await moveCamera(page, () => page.setViewportSize(rotatedViewport));
  expect(await countScenePixels(page, POINT_COLORS.none)).toBeGreaterThan(100);
  await page.setViewportSize(viewport);

  await expectSceneImage(page, image);
});

test('the view survives loss of the GL context', async ({ page }) => {
  const image = await showHead(page);

  await page.locator('canvas').evaluate(async (canvas) => {
    const waitForEvent = (name) => new Promise((resolve) => canvas.addEventListener(name, resolve));
    const extension = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
    canvas.addEventListener('webglcontextlost', () => setTimeout(() => extension.restoreContext()));
    extension.loseContext();
    await waitForEvent('webglcontextrestored');
  });

  await expectSceneImage(page, image);
});

test('GL_OUT_OF_MEMORY switches to the low-detail mesh with a toast', async ({ page }) => {
  await failNextUpload(page);
  const lowDetailRequest = page.waitForRequest(/body-low/, { timeout: 0 });

  await page.goto('/atlas');

  await expect(page.getByText(LOW_DETAIL_TOAST)).toBeVisible();
  await lowDetailRequest;
  await waitForScene(page);
  expect(await countScenePixels(page, POINT_COLORS.none)).toBeGreaterThan(100);
});

test('when both meshes fail, Point Detail still works and retry restores the scene', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(FAILED_REQUEST_ERROR);
  await page.route(/body-(full|low)/, (route) => route.abort());
  await page.goto('/atlas');
  await expect(page.getByText('The 3D model could not be shown')).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  await page.getByRole('searchbox').fill('ST36');
  await page.getByRole('button', { name: /^ST36 / }).tap();
  const detail = page.getByTestId('point-detail');
  await expect(detail.getByText('ST36', { exact: true })).toBeVisible();
  await detail.getByRole('button', { name: 'Close', exact: true }).tap();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).tap();
  await waitForScene(page);
  expect(await countScenePixels(page, POINT_COLORS.none)).toBeGreaterThan(100);
});
