import { waitUntil } from './support/apiProcess.js';
import { createFeedback, postFeedback, sendRequest } from './support/requests.js';
import { createResourceScope } from './support/resources.js';

const scope = createResourceScope(afterEach);
let database;
let proxy;
let api;

beforeEach(async () => {
  database = await scope.createDatabase();
  proxy = await scope.startDatabaseProxy(database.url);
  api = await scope.startApi(proxy.url);
  // Leaves an open connection in the pool.
  await sendRequest(api, '/health');
});

test('the health check passes while the database answers', async () => {
  expect(await sendRequest(api, '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('both endpoints answer 503 while the database is down', async () => {
  await proxy.stop();

  expect((await sendRequest(api, '/health')).status).toBe(503);
  expect((await postFeedback(api, createFeedback())).status).toBe(503);
});

test('the API recovers without a restart', async () => {
  const feedback = createFeedback();
  await proxy.stop();
  await postFeedback(api, feedback);

  await proxy.restart();

  expect((await postFeedback(api, feedback)).status).toBe(200);
  expect(await database.getRows()).toHaveLength(1);
});

test('a stalled connection gives 503 and is replaced', async () => {
  proxy.stall();

  expect((await postFeedback(api, createFeedback())).status).toBe(503);
  expect((await postFeedback(api, createFeedback())).status).toBe(200);
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const lock = await scope.lockTable(database.url);
  const request = postFeedback(api, createFeedback());
  await lock.waitForBlockedInsert();

  const exited = api.stop();
  await waitUntil(() => api.getOutput().includes('draining requests'));
  await lock.unlock();

  const { status, headers } = await request;
  expect(status).toBe(200);
  expect(headers.get('connection')).toBe('close');
  expect(await exited).toBe(0);
  expect(await database.getRows()).toHaveLength(1);
});
