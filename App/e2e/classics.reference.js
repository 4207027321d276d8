import { closeDialog, openClassicsTab, openFirstOmission } from './support/classicsSteps.js';
import { expect, test } from './support/fixtures.js';

test('acceptance check 11: a bracketed ellipsis opens the real passage', async ({ page }) => {
  const detail = await openClassicsTab(page, 'PC6');

  const { dialog, abridgedText } = await openFirstOmission(page, detail);

  const omittedText = await dialog.getByTestId('omitted-text').first().innerText();
  expect(omittedText.length).toBeGreaterThan(0);
  expect(abridgedText).not.toContain(omittedText);
  await expect(dialog).toContainText('内关');
  await closeDialog(dialog);
  await expect(detail).toBeVisible();
});

test('the switch shows the original characters of the edition', async ({ page }) => {
  const detail = await openClassicsTab(page, 'PC6');
  const excerpt = detail.getByTestId('excerpt').first();
  await expect(excerpt).toContainText('内关');

  await detail.getByRole('switch', { name: 'Original characters' }).tap();

  await expect(excerpt).toContainText('內關');
});
