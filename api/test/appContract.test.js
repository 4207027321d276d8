/** The app's own validation and HTTP client against the real API. */
import { once } from 'node:events';
import http from 'node:http';
import { ACUPOINTS } from '../../App/content/acupoints/points/index.js';
import {
  createPayload,
  getStatusAfterResponse,
  REQUEST_TIMEOUT_MS,
  validateDraft,
} from '../../App/src/domain/feedback/index.js';
import { createFeedbackClient } from '../../App/src/services/device/feedbackClient.js';
import { createFeedback } from './support/requests.js';
import { createResourceScope } from './support/resources.js';

const scope = createResourceScope(afterAll);
let database;
let api;

beforeAll(async () => {
  database = await scope.createDatabase();
  api = await scope.startApi(database.url);
});

afterEach(() => jest.useRealTimers());

async function sendItem(apiUrl, item) {
  const response = await createFeedbackClient(apiUrl).send(createPayload(item, '1.0.0'));
  return { ...response, itemStatus: getStatusAfterResponse(item.id, response) };
}

async function startHttpServer(handleRequest) {
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  scope.addRelease(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

describe.each([
  ['Latin letters', 'a'],
  ['Chinese characters', '穴'],
  ['Chinese characters outside the basic plane', '𩩲'],
  ['emoji', '🙏'],
])('a message of %s', (_name, character) => {
  test.each([10, 2000])('passes in both the app and the API at %i code points', async (length) => {
    const text = character.repeat(length);
    const item = createFeedback({ message: `\u3000 ${text}\n`, pointCode: null });

    expect(validateDraft({ message: item.message })).toEqual({});
    expect((await sendItem(api.url, item)).itemStatus).toBe('sent');
    expect(await database.getRowsById(item.id)).toMatchObject([{ message: text }]);
  });

  test.each([9, 2001])('fails in both the app and the API at %i code points', async (length) => {
    const item = createFeedback({ message: `\u3000 ${character.repeat(length)}\n` });

    expect(validateDraft({ message: item.message })).toHaveProperty('message');
    expect(await sendItem(api.url, item)).toMatchObject({
      itemStatus: 'failed',
      body: { field: 'message' },
    });
  });
});

test('a rate-limited item stays queued, and the client reads Retry-After', async () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };
  const limitedApi = await scope.startApi(database.url, { environment });
  await sendItem(limitedApi.url, createFeedback());

  const { itemStatus, retryAfterMs } = await sendItem(limitedApi.url, createFeedback());

  expect(itemStatus).toBe('queued');
  expect(retryAfterMs).toBeGreaterThanOrEqual(1000);
});

test('an item answered by a captive portal stays queued', async () => {
  const { url } = await startHttpServer((_request, response) => response.end('<h1>Sign in</h1>'));

  expect(await sendItem(url, createFeedback())).toMatchObject({
    status: 200,
    itemStatus: 'queued',
  });
});

test('the client times out after 10 s without a response', async () => {
  const { server, url } = await startHttpServer(() => {});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const request = sendItem(url, createFeedback());
  await once(server, 'request');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toThrow('timeout of 10000ms exceeded');
});

test('accepts the code of every point in the atlas', async () => {
  const refusedCodes = [];
  for (const { code } of ACUPOINTS) {
    const { itemStatus } = await sendItem(api.url, createFeedback({ pointCode: code }));
    if (itemStatus !== 'sent') refusedCodes.push(code);
  }

  expect(refusedCodes).toEqual([]);
});
