import { configureStore } from '@reduxjs/toolkit';
import { classicsSlice } from './classicsSlice';
import { drawingSlice } from './drawingSlice';
import { feedbackSlice } from './feedbackSlice';
import { layersSlice } from './layersSlice';
import { PERSISTED_SCHEMAS } from './persistedSchemas';
import { persistenceSlice, writeFailed, writeSucceeded } from './persistenceSlice';
import { persistSlice } from './persistSlice';
import { savedViewsSlice } from './savedViewsSlice';
import { searchSlice } from './searchSlice';
import { seeThroughSlice } from './seeThroughSlice';
import { settingsSlice } from './settingsSlice';
import { timingSlice } from './timingSlice';
import { viewerSlice } from './viewerSlice';
import { yunqiSlice } from './yunqiSlice';

const SLICES = [
  classicsSlice,
  drawingSlice,
  feedbackSlice,
  layersSlice,
  persistenceSlice,
  savedViewsSlice,
  searchSlice,
  seeThroughSlice,
  settingsSlice,
  timingSlice,
  viewerSlice,
  yunqiSlice,
];

/** Thunks receive `services` as their extra argument. Persistence starts with `persistStore`. */
export function createStore(services, preloadedState) {
  const reducer = {};
  for (const slice of SLICES) {
    const schema = PERSISTED_SCHEMAS[slice.name];
    reducer[slice.name] = schema
      ? persistSlice(slice, {
          storage: services.storage,
          schema,
          onWriteSuccess: () => store.dispatch(writeSucceeded(slice.name)),
          onWriteError: () => store.dispatch(writeFailed(slice.name)),
        })
      : slice.reducer;
  }

  const store = configureStore({
    reducer,
    preloadedState,
    // The development checks walk every stroke on each action, and reject redux-persist's actions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
