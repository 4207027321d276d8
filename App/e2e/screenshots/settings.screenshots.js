import { test } from './fixtures.js';

test('settings', async ({ page, t, capture, isWide }) => {
  await page.goto('/settings');
  await page.getByRole('heading', { name: t('settings:title') }).waitFor();
  await capture('settings');

  await page.getByRole('tab', { name: t('settings:labelLanguage.pinyin') }).tap();
  if (isWide) await capture('settings-pinyin');

  await page.getByText(t('settings:sources.description')).scrollIntoViewIfNeeded();
  await capture('settings-about');
});
