import { openWithApi } from '../support/feedbackSteps.js';
import { expect, test } from './fixtures.js';

const MESSAGES = {
  sent: 'The measurement guide is a great help in class. 谢谢！',
  failed: '足三里的位置似乎略偏外侧，请对照国家标准再核对一下。',
  queued: 'Could the timing screen remember several cities? I teach in two places. '.repeat(6),
};

test.beforeEach(async ({ page, baseURL, expectedErrors }) => {
  expectedErrors.push(/Failed to load resource/, /Error storing data/);
  await page.route('**/stub/feedback', (route) => {
    const { id, message } = route.request().postDataJSON();
    const status = { [MESSAGES.sent]: 200, [MESSAGES.failed]: 400 }[message] ?? 503;
    return route.fulfill({ status, json: { id } });
  });
  await openWithApi(page, '/feedback', `${baseURL}/stub`);
});

async function sendMessage(page, t, message) {
  await page.getByRole('textbox', { name: t('feedback:message.label') }).fill(message);
  await page.getByRole('button', { name: t('feedback:send'), exact: true }).tap();
}

test('feedback form', async ({ page, t, capture }) => {
  await page.getByRole('heading', { name: t('feedback:title'), exact: true }).waitFor();
  await capture('feedback-empty');

  await page.context().setOffline(true);
  await sendMessage(page, t, '太短');
  await capture('feedback-invalid-offline');
});

test('feedback list', async ({ page, t, capture }) => {
  const items = page.getByTestId('feedback-item');
  await sendMessage(page, t, MESSAGES.sent);
  await expect(items).toHaveCount(1);

  await page.getByRole('button', { name: t('feedback:point.choose') }).tap();
  await page.getByRole('searchbox').fill('ST36');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: t('feedback:point.remove') }).waitFor();
  await sendMessage(page, t, MESSAGES.failed);
  await expect(items).toHaveCount(2);

  await sendMessage(page, t, MESSAGES.queued);
  await page.getByText(t('feedback:unreachable.message')).waitFor();
  await page.getByText(t('feedback:submitted')).waitFor({ state: 'hidden' });
  await items.last().scrollIntoViewIfNeeded();
  await capture('feedback-list');

  await page.getByRole('button', { name: t('feedback:edit') }).tap();
  await page.getByRole('button', { name: t('feedback:discardChanges') }).scrollIntoViewIfNeeded();
  await capture('feedback-editing');
});

test('feedback with full storage', async ({ page, t, capture }) => {
  await page.getByRole('heading', { name: t('feedback:title'), exact: true }).waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota was exceeded', 'QuotaExceededError');
    };
  });

  await sendMessage(page, t, MESSAGES.sent);

  await page.getByText(t('feedback:error.storage')).scrollIntoViewIfNeeded();
  await capture('feedback-storage-full');
});
