import { test } from './fixtures.js';

test('settings', async ({ page, t, capture }) => {
  await page.goto('/saved');
  await page.getByRole('tab', { name: t('tab.Settings') }).tap();
  await capture('settings');
});
