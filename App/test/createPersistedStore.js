import { persistStore } from 'redux-persist';
import { createStore } from '../src/store/createStore';

/** Resolves with a store that is rehydrated from `services.storage`, as at app start. */
export async function createPersistedStore(services) {
  const store = createStore(services);
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store;
}

/** Makes every write to `storage` fail until `jest.restoreAllMocks`. */
export function failWrites(storage) {
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
}
