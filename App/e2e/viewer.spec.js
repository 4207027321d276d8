import { POINT_COLORS } from '../src/theme/tokens.js';
import { expect, test } from './support/fixtures.js';
import {
  countScenePixels,
  doubleTap,
  drag,
  editLayers,
  findMarkers,
  findPixels,
  getDifferenceRatio,
  getLabelledCodes,
  moveCamera,
  openViewer,
  pinch,
  readScenePixels,
  showOnlyLayers,
  showView,
  toggleLayer,
} from './support/viewport.js';

const LINE_COLORS = { lung: '#0998AE', largeIntestine: '#B5FDFF', stomach: '#FFF3B5' };
const SOURCE_POINT_CODES = 'LU9 LI4 ST42 SP3 HT7 SI4 BL64 KI3 PC7 TE4 GB40 LR3'.split(' ');

/** Mean HSL lightness, from 0 to 1. */
function getMeanLightness(pixels) {
  const sum = pixels.reduce((total, { rgb }) => total + Math.max(...rgb) + Math.min(...rgb), 0);
  return sum / (2 * 255 * pixels.length);
}

/** Shows the spleen meridian on the foot, where SP3 is its only yellow marker. */
async function findSp3Marker(page) {
  await showOnlyLayers(page, ['Spleen']);
  await showView(page, 'Foot');
  return (await findMarkers(page, POINT_COLORS.earth)).at(-1);
}

test.beforeEach(({ page }) => openViewer(page));

test('acceptance check 1: the lung meridian is dark and the large intestine bright', async ({
  page,
}) => {
  expect(await countScenePixels(page, LINE_COLORS.lung)).toBe(0);
  expect(await countScenePixels(page, LINE_COLORS.largeIntestine)).toBe(0);

  await editLayers(page, async () => {
    await toggleLayer(page, 'Lung');
    await toggleLayer(page, 'Large Intestine');
  });

  const image = await readScenePixels(page);
  const lungPixels = findPixels(image, LINE_COLORS.lung);
  const largeIntestinePixels = findPixels(image, LINE_COLORS.largeIntestine);
  expect(lungPixels.length).toBeGreaterThan(100);
  expect(largeIntestinePixels.length).toBeGreaterThan(50);
  expect(getMeanLightness(lungPixels)).toBeLessThan(0.5);
  expect(getMeanLightness(largeIntestinePixels)).toBeGreaterThan(0.8);
});

test('acceptance check 2: the source category shows its 12 points', async ({ page }) => {
  await editLayers(page, async () => {
    await toggleLayer(page, 'Source');
    await expect(page.getByText('Source · 12 points')).toBeVisible();
  });

  const labelledCodes = new Set();
  for (const viewName of ['Hand', 'Back', 'Foot', 'Left']) {
    await showView(page, viewName);
    for (const code of await getLabelledCodes(page)) labelledCodes.add(code);
  }

  expect(labelledCodes).toEqual(new Set(SOURCE_POINT_CODES));
});

test('acceptance check 3: tapping SP3 shows an earth chip and both categories', async ({
  page,
}) => {
  const { x, y } = await findSp3Marker(page);

  await page.touchscreen.tap(x, y);

  const detail = page.getByTestId('point-detail');
  await expect(detail.getByText('SP3', { exact: true })).toBeVisible();
  await expect(detail.getByTestId('element-chip')).toContainText('Earth');
  await expect(detail.getByTestId('element-dot')).toHaveCSS(
    'background-color',
    'rgb(255, 204, 31)',
  );
  await expect(detail.getByText('Stream point of the Spleen')).toBeVisible();
  await expect(detail.getByText('Source point of the Spleen')).toBeVisible();
});

test('acceptance check 4: SP6 lists the spleen, kidney and liver meridians', async ({ page }) => {
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  await page.getByRole('searchbox').fill('SP6');
  await page.getByRole('button', { name: /^SP6 / }).tap();

  const crossings = page.getByRole('group', { name: 'Meridians that cross here' });
  await expect(crossings.getByRole('button')).toHaveText([/Spleen/, /Kidney/, /Liver/]);
  await expect(page.getByTestId('scene-label-selected')).toHaveAccessibleName('三阴交 SP6');
});

test('opaque skin hides ST25 and the stomach line from behind', async ({ page }) => {
  await showOnlyLayers(page, ['Stomach']);
  await showView(page, 'Trunk');
  const { height } = page.viewportSize();
  const isOnAbdomen = ({ y }) => y > height * 0.45 && y < height * 0.65;
  async function countAbdomenPixels() {
    const image = await readScenePixels(page);
    return [LINE_COLORS.stomach, POINT_COLORS.none].map(
      (color) => findPixels(image, color).filter(isOnAbdomen).length,
    );
  }
  expect(Math.min(...(await countAbdomenPixels()))).toBeGreaterThan(100);

  await showView(page, 'Back');

  expect(await countAbdomenPixels()).toEqual([0, 0]);
  expect(await getLabelledCodes(page)).not.toContain('ST25');
});

test('a double tap on a marker resets the camera and selects nothing', async ({ page }) => {
  await showOnlyLayers(page, ['Spleen']);
  await showView(page, 'Foot');
  await showView(page, 'Whole body');
  const homeImage = await readScenePixels(page);
  await showView(page, 'Foot');
  const marker = (await findMarkers(page, POINT_COLORS.earth)).at(-1);

  await moveCamera(page, () => doubleTap(page, marker));

  expect(getDifferenceRatio(await readScenePixels(page), homeImage)).toBe(0);
  await expect(page.getByTestId('point-detail')).toHaveCount(0);
});

test('a pinch zooms about the spot between the fingers', async ({ page }) => {
  const marker = await findSp3Marker(page);
  const imageBefore = await readScenePixels(page);

  await moveCamera(page, () => pinch(page, marker, 60, 200));

  const distances = (await findMarkers(page, POINT_COLORS.earth)).map(({ x, y }) =>
    Math.hypot(x - marker.x, y - marker.y),
  );
  expect(Math.min(...distances)).toBeLessThan(12);
  expect(getDifferenceRatio(await readScenePixels(page), imageBefore)).toBeGreaterThan(0.05);
});

test('a drag that starts on a label turns the body and selects nothing', async ({ page }) => {
  const homeImage = await readScenePixels(page);
  const box = await page.getByTestId('scene-label-point').first().boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const direction = Math.sign(page.viewportSize().width / 2 - start.x);

  await moveCamera(page, () => drag(page, start, { x: start.x + direction * 150, y: start.y }));

  expect(getDifferenceRatio(await readScenePixels(page), homeImage)).toBeGreaterThan(0.02);
  await expect(page.getByTestId('point-detail')).toHaveCount(0);
});

test('tapping a label opens its point', async ({ page }) => {
  const [code] = await getLabelledCodes(page);

  await page.getByTestId('scene-label-point').first().tap();

  await expect(page.getByTestId('point-detail').getByText(code, { exact: true })).toBeVisible();
});
