import { openViewer } from '../support/viewport.js';
import { test } from './fixtures.js';

test.beforeEach(async ({ page }) => {
  await openViewer(page);
});

test('viewer', async ({ capture }) => {
  await capture('viewer');
});

test('layers', async ({ page, t, capture }) => {
  const category = page.getByRole('checkbox', { name: t('atlas:category.source'), exact: true });
  if (!(await category.isVisible())) {
    await page.getByRole('button', { name: t('viewer:layers.title') }).tap();
  }
  await capture('viewer-layers');
  await category.tap();
  await page.getByRole('button', { name: t('viewer:layers.pointTable') }).scrollIntoViewIfNeeded();
  await capture('viewer-category');
});

test('overflow menu', async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('viewer:toolbar.more') }).tap();
  await capture('viewer-menu');
});

test('hidden names', async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('viewer:toolbar.more') }).tap();
  await page.getByRole('checkbox', { name: t('viewer:toolbar.hideNames') }).tap();
  await capture('viewer-names-hidden');
});

test('selected point', async ({ page, capture }) => {
  await openViewer(page, '?pointCode=SP6');
  await capture('viewer-point');
});
