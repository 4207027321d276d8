import { openViewer } from '../support/viewport.js';
import { test } from './fixtures.js';

async function openSearch(page, t) {
  await openViewer(page);
  await page.getByRole('button', { name: t('viewer:search.label'), exact: true }).tap();
  return page.getByRole('searchbox');
}

test('point detail', async ({ page, t, capture }) => {
  await openViewer(page, '?pointCode=CV12');
  await page.getByTestId('point-detail').waitFor();
  await capture('point-detail');
  await page
    .getByRole('button', { name: t('pointDetail:suggestCorrection') })
    .scrollIntoViewIfNeeded();
  await capture('point-detail-end');
});

test('search and meridian detail', async ({ page, t, capture }) => {
  const field = await openSearch(page, t);
  await capture('search-empty');
  await field.fill('yang');
  await capture('search-results');
  await field.fill(t('search:example.indication'));
  await capture('search-indication');
  await field.fill('ST46');
  await capture('search-no-results');
  await field.fill('spleen');
  await field.press('Enter');
  await page.getByTestId('meridian-detail').waitFor();
  await capture('meridian-detail');
});

test('point table', async ({ page, t, capture }) => {
  await openViewer(page);
  const layersButton = page.getByRole('button', { name: t('viewer:layers.title') });
  const tableButton = page.getByRole('button', { name: t('viewer:layers.pointTable') });
  await layersButton.or(tableButton).first().waitFor();
  if (!(await tableButton.isVisible())) await layersButton.tap();
  await tableButton.tap();
  await capture('point-table');
  await page.getByRole('button', { name: /LR14$/ }).scrollIntoViewIfNeeded();
  await capture('point-table-end');
});
