import { createFakeServices } from '../../test/createFakeServices';
import { createFakeStorage } from '../../test/createFakeStorage';
import { createPersistedStore, failWrites } from '../../test/createPersistedStore';
import { PERSISTED_SCHEMAS } from './persistedSchemas';
import { flushSlice } from './persistenceSlice';
import { settingsChanged, settingsSlice } from './settingsSlice';

const KEY = 'persist:settings';
const VALID_RECORD = JSON.stringify({ hintRadiusCm: '12' });

function createStoreWith(storage) {
  return createPersistedStore(createFakeServices({ storage }));
}

function saveSettings(store, settings) {
  store.dispatch(settingsChanged(settings));
  return store.dispatch(flushSlice('settings'));
}

function getUnreadableRecords(storage) {
  return [...storage.items].filter(([key]) => key.startsWith('unreadable:'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a change survives a restart', async () => {
  const storage = createFakeStorage();
  await saveSettings(await createStoreWith(storage), { appearance: 'dark' });

  const restartedStore = await createStoreWith(storage);

  expect(restartedStore.getState().settings.appearance).toBe('dark');
});

test('a field that the record lacks takes its default', async () => {
  const store = await createStoreWith(createFakeStorage({ [KEY]: VALID_RECORD }));

  expect(store.getState().settings).toMatchObject({ hintRadiusCm: 12, pointSize: 1 });
});

test.each(Object.keys(PERSISTED_SCHEMAS))(
  'the %s record holds exactly the fields of its schema, and reads back as valid',
  async (sliceName) => {
    const storage = createFakeStorage();
    await (await createStoreWith(storage)).dispatch(flushSlice(sliceName));

    await createStoreWith(storage);

    const { _persist, ...fields } = JSON.parse(storage.items.get(`persist:${sliceName}`));
    expect(Object.keys(fields).sort()).toEqual(Object.keys(PERSISTED_SCHEMAS[sliceName]).sort());
    expect(getUnreadableRecords(storage)).toEqual([]);
  },
);

describe.each([
  ['a value out of range', JSON.stringify({ hintRadiusCm: '99' })],
  ['truncated JSON', '{"hintRadiusCm":'],
])('a record with %s', (_description, record) => {
  test('gives the defaults', async () => {
    const store = await createStoreWith(createFakeStorage({ [KEY]: record }));

    expect(store.getState().settings).toMatchObject(settingsSlice.getInitialState());
  });

  test('is kept under another key', async () => {
    const storage = createFakeStorage({ [KEY]: record });

    await saveSettings(await createStoreWith(storage), { appearance: 'dark' });

    expect(getUnreadableRecords(storage)).toEqual([
      [expect.stringMatching(/^unreadable:settings:\d+$/), record],
    ]);
  });

  test('is not overwritten if it could not be copied', async () => {
    const storage = createFakeStorage({ [KEY]: record });
    const setItem = failWrites(storage);
    const store = await createStoreWith(storage);
    setItem.mockRestore();

    await saveSettings(store, { appearance: 'dark' });

    expect(storage.items.get(KEY)).toBe(record);
  });
});

test('a key that could not be read is never overwritten, and its slice is reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const storage = createFakeStorage({ [KEY]: VALID_RECORD });
  storage.getItem = async (key) => (key === KEY ? Promise.reject(new Error('I/O error')) : null);
  const store = await createStoreWith(storage);

  const isSaved = await saveSettings(store, { appearance: 'dark' });

  expect(isSaved).toBe(false);
  expect(storage.items.get(KEY)).toBe(VALID_RECORD);
  expect(store.getState().persistence.unsavedSliceNames).toEqual(['settings']);
});

test('a slow read is awaited instead of being replaced by the defaults', async () => {
  const storage = createFakeStorage({ [KEY]: VALID_RECORD });
  const { getItem } = storage;
  storage.getItem = (key) => new Promise((resolve) => setTimeout(resolve, 60_000, getItem(key)));

  const pendingStore = createStoreWith(storage);
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await pendingStore).getState().settings.hintRadiusCm).toBe(12);
});

test('the next successful write also stores a change whose write failed', async () => {
  const storage = createFakeStorage();
  const store = await createStoreWith(storage);
  const setItem = failWrites(storage);
  await saveSettings(store, { appearance: 'dark' });
  setItem.mockRestore();

  const isSaved = await saveSettings(store, { hintRadiusCm: 3 });

  expect(isSaved).toBe(true);
  expect((await createStoreWith(storage)).getState().settings.appearance).toBe('dark');
});
