import {
  createFakeFeedbackClient,
  FAKE_RETRY_AFTER_MS,
} from '../../../test/createFakeFeedbackClient';
import { createFakeNetwork } from '../../../test/createFakeNetwork';
import { createFakeServices } from '../../../test/createFakeServices';
import { createFakeStorage } from '../../../test/createFakeStorage';
import { createPersistedStore, failWrites } from '../../../test/createPersistedStore';
import { REQUEST_TIMEOUT_MS, RETRY_DELAY_RANGE_MS } from '../../domain/feedback';
import {
  feedbackDraftChanged,
  itemDeleted,
  MAX_SENT_COUNT,
  MAX_UNSENT_COUNT,
} from '../feedbackSlice';
import { startFeedbackSender } from './startFeedbackSender';
import { submitFeedback } from './submitFeedback';

const DRAFT = { message: 'The marker is half a cun too high.', pointCode: 'ST36' };
/** With Math.random fixed at 0. */
const FIRST_RETRY_DELAY_MS = RETRY_DELAY_RANGE_MS.initial / 2;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function startApp({ responses, isOnline, storage = createFakeStorage() } = {}) {
  const services = createFakeServices({
    feedbackClient: createFakeFeedbackClient(responses),
    network: createFakeNetwork({ isOnline }),
    storage,
  });
  const store = await createPersistedStore(services);
  startFeedbackSender(store, services);
  await advanceTime(0);

  const getItems = () => store.getState().feedback.items;
  return {
    ...services,
    store,
    getItems,
    getStatuses: () => getItems().map(({ status }) => status),
    getRequestIds: () => services.feedbackClient.send.mock.calls.map(([payload]) => payload.id),
    async submit(draft = DRAFT, replacedItemId = undefined) {
      const result = await store.dispatch(submitFeedback(draft, replacedItemId));
      await advanceTime(0);
      return result;
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-01T08:30:00Z') });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.restoreAllMocks());

describe('submitting', () => {
  test('sends the trimmed message with the app version, and nothing else', async () => {
    const app = await startApp();

    await app.submit({ ...DRAFT, message: ` ${DRAFT.message}\n` });

    const [{ id }] = app.getItems();
    expect(app.feedbackClient.send.mock.calls).toEqual([
      [{ ...DRAFT, id, createdAt: '2026-03-01T08:30:00.000Z', appVersion: '1.0.0' }],
    ]);
  });

  test('sends nothing until the write has finished', async () => {
    const app = await startApp();
    const write = new Promise((resolve) => setTimeout(resolve, 5000));
    jest.spyOn(app.storage, 'setItem').mockReturnValue(write);

    app.store.dispatch(submitFeedback(DRAFT));
    await advanceTime(4999);
    expect(app.getRequestIds()).toEqual([]);

    await advanceTime(1);
    expect(app.getRequestIds()).toHaveLength(1);
  });

  test('keeps the draft and sends nothing if the write fails', async () => {
    const app = await startApp();
    app.store.dispatch(feedbackDraftChanged({ draft: DRAFT }));
    failWrites(app.storage);

    expect(await app.submit()).toEqual({ errorCode: 'storage' });
    expect(app.store.getState().feedback).toMatchObject({ draft: DRAFT, items: [] });
    expect(app.getRequestIds()).toEqual([]);
  });

  test('keeps a failed item if the write of its replacement fails', async () => {
    const app = await startApp({ responses: [400] });
    await app.submit();
    const [failedItem] = app.getItems();
    failWrites(app.storage);

    await app.submit(DRAFT, failedItem.id);

    expect(app.getItems()).toEqual([failedItem]);
  });

  test('is refused when the queue is full', async () => {
    const app = await startApp({ isOnline: false });
    for (let index = 0; index < MAX_UNSENT_COUNT; index++) await app.submit();

    expect(await app.submit()).toEqual({ errorCode: 'queueFull' });
    expect(app.getItems()).toHaveLength(MAX_UNSENT_COUNT);
  });
});

describe('responses', () => {
  test.each([
    [200, 'sent'],
    [400, 'failed'],
  ])('%i makes an item %s, and it is not sent again', async (response, expectedStatus) => {
    const app = await startApp({ responses: [response] });

    await app.submit();
    await advanceTime(RETRY_DELAY_RANGE_MS.max);

    expect(app.getStatuses()).toEqual([expectedStatus]);
    expect(app.getRequestIds()).toHaveLength(1);
  });

  test.each([
    [408, FIRST_RETRY_DELAY_MS],
    [429, FAKE_RETRY_AFTER_MS + FIRST_RETRY_DELAY_MS],
    [500, FIRST_RETRY_DELAY_MS],
    ['captivePortal', FIRST_RETRY_DELAY_MS],
    ['hang', REQUEST_TIMEOUT_MS + FIRST_RETRY_DELAY_MS],
  ])('%s leaves an item queued, and the same id is sent %i ms later', async (response, delayMs) => {
    const app = await startApp({ responses: [response, 200] });
    await app.submit();
    const [{ id }] = app.getItems();

    await advanceTime(delayMs - 1);
    expect(app.getStatuses()).toEqual(['queued']);

    await advanceTime(1);
    expect(app.getStatuses()).toEqual(['sent']);
    expect(app.getRequestIds()).toEqual([id, id]);
  });

  test('consecutive failures double the delay', async () => {
    const app = await startApp({ responses: [500] });
    await app.submit();

    await advanceTime((1 + 2 + 4 + 8) * FIRST_RETRY_DELAY_MS);

    expect(app.getRequestIds()).toHaveLength(5);
  });
});

describe('the queue', () => {
  test('waits while offline, then is sent in order', async () => {
    const app = await startApp({ isOnline: false });
    await app.submit();
    await app.submit();
    expect(app.getRequestIds()).toEqual([]);

    app.network.setOnline(true);
    await advanceTime(0);

    expect(app.getRequestIds()).toEqual(app.getItems().map(({ id }) => id));
  });

  test('is retried at once on reconnection', async () => {
    const app = await startApp({ responses: [500, 200] });
    await app.submit();

    app.network.setOnline(true);
    await advanceTime(0);

    expect(app.getStatuses()).toEqual(['sent']);
  });

  test('has one request in progress at most', async () => {
    const app = await startApp({ responses: ['hang'] });
    await app.submit();

    await app.submit();
    app.network.setOnline(true);
    await advanceTime(REQUEST_TIMEOUT_MS - 1);

    expect(app.getRequestIds()).toHaveLength(1);
  });

  test('is not blocked by an item that keeps failing', async () => {
    const app = await startApp({ responses: [500, 200, 500] });
    await app.submit();

    await app.submit();

    expect(app.getStatuses()).toEqual(['queued', 'sent']);
  });

  test('does not retry an item that was deleted in mid-send', async () => {
    const app = await startApp({ responses: ['hang'] });
    await app.submit();

    app.store.dispatch(itemDeleted(app.getItems()[0].id));
    await advanceTime(RETRY_DELAY_RANGE_MS.max);

    expect(app.getRequestIds()).toHaveLength(1);
  });

  test('drops the oldest sent items, and no others', async () => {
    const app = await startApp({ responses: [400, 200] });

    for (let index = 0; index < MAX_SENT_COUNT + 2; index++) await app.submit();

    const [failedId, , ...newestSentIds] = app.getRequestIds();
    expect(app.getItems().map(({ id }) => id)).toEqual([failedId, ...newestSentIds]);
  });
});

describe('after a restart', () => {
  function restartApp({ storage }) {
    jest.clearAllTimers();
    return startApp({ storage });
  }

  test('an item that was in mid-send is sent again with the same id', async () => {
    const app = await startApp({ responses: ['hang'] });
    await app.submit();

    const restartedApp = await restartApp(app);

    expect(restartedApp.getRequestIds()).toEqual(app.getRequestIds());
    expect(restartedApp.getStatuses()).toEqual(['sent']);
  });

  test('sent and failed items keep their status and are not sent', async () => {
    const app = await startApp({ responses: [200, 400] });
    await app.submit();
    await app.submit();
    await advanceTime(100);

    const restartedApp = await restartApp(app);

    expect(restartedApp.getStatuses()).toEqual(['sent', 'failed']);
    expect(restartedApp.getRequestIds()).toEqual([]);
  });
});
