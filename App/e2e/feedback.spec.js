import { startApi } from '../../api/test/support/apiProcess.js';
import { createTemporaryDatabase } from '../../api/test/support/temporaryDatabase.js';
import { openWithApi } from './support/feedbackSteps.js';
import { test as base, expect } from './support/fixtures.js';

const MESSAGE = '足三里 looks half a cun too high 🙏';

// Each test has its own database and API process, so tests and projects can run in parallel.
const test = base.extend({
  database: async ({ browserName: _browserName }, use) => {
    const database = await createTemporaryDatabase();
    await use(database);
    await database.drop();
  },
  api: async ({ database, baseURL }, use) => {
    const environment = { PREVIEW_ORIGIN: new URL(baseURL).origin };
    const api = await startApi(database.url, { mode: 'development', environment });
    await use(api);
    await api.stop();
  },
});

const getMessageField = (page) => page.getByRole('textbox', { name: 'Message' });
const getItem = (page) => page.getByTestId('feedback-item');

async function sendMessage(page) {
  await getMessageField(page).fill(MESSAGE);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

test('acceptance check 12: feedback submitted offline is queued, then sent exactly once', async ({
  page,
  context,
  api,
  database,
}) => {
  await openWithApi(page, '/settings', api.url);
  await page.getByRole('button', { name: /^Send feedback/ }).tap();
  await page.getByRole('button', { name: 'Choose a point' }).tap();
  await page.getByRole('searchbox').fill('zusanli');
  await page.getByRole('button', { name: /^ST36 / }).tap();
  await expect(page.getByRole('button', { name: 'Remove the point' })).toBeVisible();
  await context.setOffline(true);

  await sendMessage(page);
  await expect(getItem(page)).toContainText('Queued');
  expect(await database.getRows()).toEqual([]);

  await context.setOffline(false);
  await expect(getItem(page)).toContainText('Sent');
  expect(await database.getRows()).toMatchObject([
    { message: MESSAGE, point_code: 'ST36', app_version: expect.stringMatching(/^\d+\.\d+\.\d+$/) },
  ]);
});

test('a restart between the commit and its response still gives one row', async ({
  page,
  api,
  database,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_CONNECTION_RESET/);
  await page.route(`${api.url}/feedback`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await openWithApi(page, '/feedback', api.url);
  await sendMessage(page);
  await expect(page.getByText('Not delivered yet.')).toBeVisible();
  const rows = await database.getRows();
  expect(rows).toHaveLength(1);

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openWithApi(page, '/feedback', api.url);

  await expect(getItem(page)).toContainText('Sent');
  expect(await database.getRows()).toEqual(rows);
});

test('"Suggest a correction" fills in the point, and the draft survives navigation', async ({
  page,
}) => {
  await page.goto('/atlas?pointCode=SP6');
  await page.getByRole('button', { name: 'Suggest a correction' }).tap();
  await getMessageField(page).fill(MESSAGE);

  await page.getByRole('button', { name: 'Back', exact: true }).last().tap();
  await page.goto('/feedback');

  await expect(page.getByRole('button', { name: '三阴交 SP6, change the point' })).toBeVisible();
  await expect(getMessageField(page)).toHaveValue(MESSAGE);
});
