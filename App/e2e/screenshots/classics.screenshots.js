import { test } from './fixtures.js';

async function openClassicsTab(page, t, pointCode) {
  await page.goto(`/atlas?pointCode=${pointCode}`);
  await page.getByRole('tab', { name: t('pointDetail:tab.classics') }).tap();
}

test('classics tab', async ({ page, t, capture }) => {
  await openClassicsTab(page, t, 'PC6');
  await capture('classics');
  const token = page.getByRole('button', { name: t('classics:passage.showOmitted') }).first();
  // A build without the editions has no passage to open.
  if ((await token.count()) === 0) return;
  await token.scrollIntoViewIfNeeded();
  await capture('classics-passages');
  await token.tap();
  await capture('classics-dialog');
});

test('classics empty state', async ({ page, t, capture }) => {
  await openClassicsTab(page, t, 'GV7');
  await capture('classics-empty');
});

test('sources', async ({ page, t, capture }) => {
  await page.goto('/sources');
  await page.getByTestId('book-lingshu').waitFor();
  await capture('sources');
  await page.getByText(t('sources:credits.icons.text')).scrollIntoViewIfNeeded();
  await capture('sources-end');
});
