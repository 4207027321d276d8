import { createFeedback, postFeedback, sendRequest } from './support/requests.js';
import { createResourceScope } from './support/resources.js';

// Addresses reserved for documentation; they appear only in a header.
const FIRST_CLIENT = { 'x-forwarded-for': '203.0.113.1' };
const SECOND_CLIENT = { 'x-forwarded-for': '203.0.113.2' };

const scope = createResourceScope(afterEach);

async function startApiWith(environment) {
  const database = await scope.createDatabase();
  return scope.startApi(database.url, { environment });
}

async function submit(api, headers) {
  return (await postFeedback(api, createFeedback(), headers)).status;
}

test('admits a class of 60 behind one address, each with 10 queued items', async () => {
  const api = await startApiWith({});
  const statuses = [];

  async function sendQueue() {
    for (let index = 0; index < 10; index++) statuses.push(await submit(api));
  }
  await Promise.all(Array.from({ length: 60 }, sendQueue));

  expect(statuses).toEqual(Array(600).fill(200));
});

test('answers 429 with Retry-After beyond the limit', async () => {
  const api = await startApiWith({ RATE_LIMIT_PER_MINUTE: '1' });
  await submit(api);

  const { status, headers } = await postFeedback(api, createFeedback());

  expect(status).toBe(429);
  expect(headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
});

test('does not limit health checks', async () => {
  const api = await startApiWith({ RATE_LIMIT_PER_MINUTE: '1' });
  await sendRequest(api, '/health');

  expect((await sendRequest(api, '/health')).status).toBe(200);
});

test('ignores X-Forwarded-For by default', async () => {
  const api = await startApiWith({ RATE_LIMIT_PER_MINUTE: '1' });
  await submit(api, FIRST_CLIENT);

  expect(await submit(api, SECOND_CLIENT)).toBe(429);
});

test('limits each client separately behind a trusted proxy', async () => {
  const api = await startApiWith({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: 'loopback' });
  await submit(api, FIRST_CLIENT);

  expect(await submit(api, SECOND_CLIENT)).toBe(200);
  expect(await submit(api, FIRST_CLIENT)).toBe(429);
});

test('logs no address, user agent or message for any response', async () => {
  const api = await startApiWith({ RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: 'loopback' });
  const headers = { ...FIRST_CLIENT, 'user-agent': 'ExampleTablet' };
  const feedback = createFeedback();

  await postFeedback(api, feedback, headers);
  await postFeedback(api, { ...feedback, id: 'invalid' }, headers);
  await postFeedback(api, feedback, headers);
  await sendRequest(api, '/unknown', { headers });
  await api.stop();

  const requestLog = api.getOutput().replace(api.url, '');
  expect(requestLog.match(/(?<="statusCode":)\d+/g)).toEqual(['200', '400', '429', '404']);
  expect(requestLog).not.toMatch(/203\.0\.113|127\.0\.0\.1|ExampleTablet/);
  expect(requestLog).not.toContain(feedback.message);
});
