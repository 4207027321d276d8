import { expect } from './fixtures.js';

export async function openClassicsTab(page, pointCode) {
  await page.goto(`/atlas?pointCode=${pointCode}`);
  const detail = page.getByTestId('point-detail');
  await detail.getByRole('tab', { name: 'Classics' }).tap();
  return detail;
}

/** Taps the first […] in `detail`, and returns the dialog with the abridged text that opened it. */
export async function openFirstOmission(page, detail) {
  const token = page.getByRole('button', { name: 'Show the omitted text' });
  const excerpt = detail.getByTestId('excerpt').filter({ has: token }).first();
  const abridgedText = await excerpt.innerText();
  await excerpt.locator(token).first().tap();
  const dialog = page.getByLabel('Whole passage', { exact: true });
  await expect(dialog).toBeVisible();
  return { dialog, abridgedText };
}

export async function closeDialog(dialog) {
  await dialog.getByRole('button', { name: 'Close' }).tap();
  await expect(dialog).toBeHidden();
}
