import { createExcerpt } from '../test/createFakeClassicsLibrary.js';
import { closeDialog, openClassicsTab, openFirstOmission } from './support/classicsSteps.js';
import { expect, test } from './support/fixtures.js';

function provideExcerpts(page, excerpts) {
  return page.addInitScript((value) => {
    window.previewExcerpts = value;
  }, excerpts);
}

test('acceptance check 11: a bracketed ellipsis opens the whole passage', async ({ page }) => {
  await provideExcerpts(page, [createExcerpt()]);
  const detail = await openClassicsTab(page, 'PC6');

  const { dialog, abridgedText } = await openFirstOmission(page, detail);

  expect(abridgedText).not.toContain('这一句在摘录中省略。');
  await expect(dialog).toContainText('内关这一句在摘录中省略。此为测试而作。');
  await expect(dialog.getByTestId('omitted-text')).toHaveText('这一句在摘录中省略。');
  await expect(dialog).toContainText('针灸大成 Zhenjiu Dacheng · Volume 7 · 示例篇');
  await closeDialog(dialog);
  await expect(detail).toBeVisible();
});

test('a long list of passages renders only the rows near the viewport', async ({ page }) => {
  const excerpts = Array.from({ length: 400 }, (_, index) => createExcerpt({ id: `${index}` }));
  await provideExcerpts(page, excerpts);
  const detail = await openClassicsTab(page, 'PC6');

  await detail.getByRole('button', { name: 'Show 398 more passages' }).tap();

  await expect(detail.getByTestId('excerpt').nth(9)).toBeAttached();
  expect(await detail.getByTestId('excerpt').count()).toBeLessThan(200);
});
