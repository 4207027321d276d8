import { openViewer, waitForScene } from '../support/viewport.js';
import { test } from './fixtures.js';

for (const pointCode of ['PC6', 'BL23']) {
  test(`measurement guide of ${pointCode}`, async ({ page, t, capture }) => {
    await openViewer(page, `?pointCode=${pointCode}`);
    await page.getByRole('switch', { name: t('pointDetail:showMeasurement') }).tap();
    await page.getByTestId('scene-label-measurement').waitFor();
    await waitForScene(page);
    await capture(`scene-measurement-${pointCode}`);
  });
}

test('concealed point', async ({ page, capture }) => {
  await openViewer(page, '?pointCode=GV28');
  await capture('scene-concealed-point');
});

test('loading', async ({ page, t, capture }) => {
  await page.route(/body-full/, () => {});
  await page.goto('/atlas');
  await page.getByText(t('scene:loading')).waitFor();
  await capture('scene-loading');
});

test('loading the organs', async ({ page, t, capture }) => {
  await page.route(/organs-full/, () => {});
  await openViewer(page);
  await page.getByRole('switch', { name: t('viewer:toolbar.seeThrough'), exact: true }).tap();
  await page.getByText(t('scene:loadingOrgans')).waitFor();
  await capture('scene-loading-organs');
});

test('low detail', async ({ page, expectedErrors, capture }) => {
  expectedErrors.push(/Failed to load resource/);
  await page.route(/body-full/, (route) => route.abort());
  await openViewer(page);
  await capture('scene-low-detail');
});

test('error', async ({ page, t, expectedErrors, capture }) => {
  expectedErrors.push(/Failed to load resource/);
  await page.route(/body-(full|low)/, (route) => route.abort());
  await page.goto('/atlas');
  await page.getByText(t('scene:error.title')).waitFor();
  await capture('scene-error');
});
