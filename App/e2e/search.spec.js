import { expect, test } from './support/fixtures.js';

async function openSearch(page) {
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  return page.getByRole('searchbox');
}

test.beforeEach(({ page }) => page.goto('/atlas'));

test('a search result opens Point Detail, which steps along the meridian', async ({ page }) => {
  await (await openSearch(page)).fill('ＳＴ３６');
  await page.getByTestId('search-results').getByRole('button').first().tap();
  const detail = page.getByTestId('point-detail');
  await expect(detail.getByRole('heading', { name: '足三里 ST36' })).toBeVisible();

  await detail.getByRole('button', { name: /^Next point/ }).tap();

  await expect(detail.getByRole('heading', { name: '上巨虚 ST37' })).toBeVisible();
});

test('a viewed point is listed as recent after a restart', async ({ page }) => {
  await (await openSearch(page)).fill('inner pass');
  await page.keyboard.press('Enter');
  await page.getByTestId('point-detail').getByRole('button', { name: 'Close' }).tap();

  await page.reload();
  await openSearch(page);

  await expect(page.getByRole('dialog').getByRole('button', { name: /^PC6 / })).toBeVisible();
});

test('a meridian result opens its detail, which leads to its points', async ({ page }) => {
  await (await openSearch(page)).fill('肺经');
  await page.getByRole('button', { name: /^Lung Meridian/ }).tap();

  await page.getByTestId('meridian-detail').getByRole('button', { name: /^LU7 / }).tap();

  await expect(page.getByTestId('point-detail')).toContainText(
    'Connecting point of the Lung meridian',
  );
});

test('a cell of the point table opens Point Detail', async ({ page, isWide }) => {
  if (!isWide) await page.getByRole('button', { name: 'Layers' }).tap();
  await page.getByRole('button', { name: 'Table of special points' }).tap();

  await page.getByRole('button', { name: /^Liver Back-shu/ }).tap();

  await expect(page.getByRole('heading', { name: '肝俞 BL18' })).toBeVisible();
});
