import { instrumentPage } from '../benchmarks/instrumentPage.js';
import { readGeneratedJson } from '../content/generatedFiles.js';
import { expect, test } from './support/fixtures.js';
import {
  enableSeeThrough,
  findLiverPixels,
  findLungPixels,
  getMedianPoint,
  tapControl,
} from './support/seeThroughSteps.js';
import {
  countScenePixels,
  editLayers,
  openViewer,
  readScenePixels,
  waitForScene,
} from './support/viewport.js';

const BANNER_TEXT = 'Interpretations of the internal pathways differ.';
/** Meridians that the first launch does not draw on the skin. */
const PROBED_PATHWAY_IDS = ['LU', 'LR'];
/** The translucent skin tints a pathway. */
const PATHWAY_COLOR_TOLERANCE = 32;
const MIN_ORGAN_BYTE_COUNT = 1_000_000;

function countPathwayPixels(page, meridianId) {
  const { color } = readGeneratedJson('atlas.json').meridians.find(({ id }) => id === meridianId);
  return countScenePixels(page, color, PATHWAY_COLOR_TOLERANCE);
}

async function showAllPathways(page) {
  await tapControl(page, 'tab', 'Pathways');
  await tapControl(page, 'button', 'Show all');
}

const readCounters = (page) => page.evaluate(() => globalThis.counters);

/** An instrumented page draws no usable pixels, so this waits for the organs' buffers instead. */
async function loadOrgans(page) {
  const { allocatedByteCount } = await readCounters(page);
  await tapControl(page, 'switch', 'See-through');
  await expect
    .poll(async () => (await readCounters(page)).allocatedByteCount)
    .toBeGreaterThan(allocatedByteCount + MIN_ORGAN_BYTE_COUNT);
  await waitForScene(page);
}

/** Returns by how much each WebGL counter grows while the slider is tapped at `fraction`. */
async function countDuringSliderTap(page, fraction) {
  const slider = page.getByRole('slider', { name: 'Skin opacity' });
  const { width, height } = await slider.boundingBox();
  const before = await readCounters(page);
  await slider.tap({ position: { x: width * fraction, y: height / 2 } });
  await expect
    .poll(async () => (await readCounters(page)).frameCount)
    .toBeGreaterThan(before.frameCount);
  const after = await readCounters(page);
  return Object.fromEntries(Object.keys(after).map((name) => [name, after[name] - before[name]]));
}

test('acceptance check 5: see-through hides the liver and shows the pathways and banner', async ({
  page,
}) => {
  await openViewer(page);
  const image = await enableSeeThrough(page);
  const liverPixels = findLiverPixels(image);
  const lungPixelCount = findLungPixels(image).length;
  expect(liverPixels.length).toBeGreaterThan(100);
  await expect(page.getByText(BANNER_TEXT)).toHaveCount(0);

  await tapControl(page, 'switch', 'Liver');

  await expect
    .poll(async () => findLiverPixels(await readScenePixels(page)).length)
    .toBeLessThan(liverPixels.length / 2);
  expect(findLungPixels(await readScenePixels(page)).length).toBeGreaterThan(lungPixelCount * 0.9);

  const countsBefore = [];
  for (const id of PROBED_PATHWAY_IDS) countsBefore.push(await countPathwayPixels(page, id));
  await showAllPathways(page);

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  for (const [index, id] of PROBED_PATHWAY_IDS.entries()) {
    await expect.poll(() => countPathwayPixels(page, id)).toBeGreaterThan(countsBefore[index] + 20);
  }
});

test('tapping the liver names it and offers its meridian', async ({ page }) => {
  await openViewer(page);
  await editLayers(page, () => tapControl(page, 'button', 'Clear'));
  const { x, y } = getMedianPoint(findLiverPixels(await enableSeeThrough(page)));

  await page.touchscreen.tap(x, y);
  await page
    .getByRole('group', { name: 'Liver', exact: true })
    .getByRole('button', { name: 'Liver meridian' })
    .tap();

  await expect(page.getByRole('button', { name: /^LR3 / })).toBeVisible();
});

test('with everything on, a frame is within budget and the slider rebuilds no geometry', async ({
  page,
}) => {
  await page.addInitScript(instrumentPage);
  await openViewer(page);
  await editLayers(page, async () => {
    await tapControl(page, 'button', 'Show all');
    await tapControl(page, 'switch', 'All points');
  });
  await loadOrgans(page);
  await tapControl(page, 'button', 'Show all');
  await showAllPathways(page);

  const counts = await countDuringSliderTap(page, 0.6);

  expect(counts.drawCallCount / counts.frameCount).toBeLessThanOrEqual(28);
  expect(counts.triangleCount / counts.frameCount).toBeLessThanOrEqual(400_000);
  expect(counts).toMatchObject({ bufferCount: 0, allocatedByteCount: 0 });
});
