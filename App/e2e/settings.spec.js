import { expect, test } from './support/fixtures.js';

test('settings apply at once and survive a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('tab', { name: 'Pinyin' }).tap();
  await page.getByRole('slider', { name: 'Hint radius' }).tap({ position: { x: 1, y: 22 } });
  await page.getByRole('switch', { name: 'Use location' }).tap();
  await page.getByRole('tab', { name: '简体中文' }).tap();
  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: '拼音', selected: true })).toBeVisible();
  await expect(page.getByText('2 厘米', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: '使用定位' })).not.toBeChecked();
});
