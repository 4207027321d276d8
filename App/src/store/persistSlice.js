import Joi from 'joi';
import { getStoredState, KEY_PREFIX, persistReducer } from 'redux-persist';

const FORMAT_VERSION = 1;

/**
 * Returns the reducer of `slice`, with the fields of `schema` (Joi schemas by name) persisted in
 * `storage`. Each write ends in a call of `onWriteSuccess` or `onWriteError`.
 *
 * Stored state is never lost to defaults: an invalid record is first copied to
 * `unreadable:<slice name>:<epoch ms>`, and a record that cannot be read is not written to.
 */
export function persistSlice(slice, { storage, schema, onWriteSuccess, onWriteError }) {
  let isWritable = false;

  const guardedStorage = {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      if (!isWritable) throw new Error(`${key} was not read, so it is not overwritten`);
      await storage.setItem(key, value);
      onWriteSuccess();
    },
  };

  async function readValidState(config) {
    const serializedState = await storage.getItem(KEY_PREFIX + slice.name);
    let state;
    try {
      state = await getStoredState({
        ...config,
        storage: { getItem: async () => serializedState },
      });
      await Joi.object(schema).validateAsync(state, { allowUnknown: true, convert: false });
    } catch {
      state = undefined;
      await storage.setItem(`unreadable:${slice.name}:${Date.now()}`, serializedState);
    }
    isWritable = true;
    return state;
  }

  return persistReducer(
    {
      key: slice.name,
      version: FORMAT_VERSION,
      storage: guardedStorage,
      whitelist: Object.keys(schema),
      getStoredState: readValidState,
      writeFailHandler: onWriteError,
      // With a timeout, a slow read rehydrates defaults and then overwrites the stored state.
      timeout: 0,
    },
    slice.reducer,
  );
}
