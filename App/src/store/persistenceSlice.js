import { createSlice } from '@reduxjs/toolkit';
import { FLUSH } from 'redux-persist';

/** `unsavedSliceNames` lists the slices whose latest write to storage failed. */
export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { unsavedSliceNames: [], isWarningVisible: false },
  reducers: {
    writeFailed(state, { payload: sliceName }) {
      if (state.unsavedSliceNames.includes(sliceName)) return;
      state.unsavedSliceNames.push(sliceName);
      state.isWarningVisible = true;
    },
    writeSucceeded(state, { payload: sliceName }) {
      if (!state.unsavedSliceNames.includes(sliceName)) return;
      state.unsavedSliceNames = state.unsavedSliceNames.filter((name) => name !== sliceName);
      if (state.unsavedSliceNames.length === 0) state.isWarningVisible = false;
    },
    storageWarningDismissed(state) {
      state.isWarningVisible = false;
    },
  },
});

export const { storageWarningDismissed, writeFailed, writeSucceeded } = persistenceSlice.actions;

/** Writes pending changes now, and resolves with whether the slice `sliceName` is in storage. */
export function flushSlice(sliceName) {
  return async (dispatch, getState) => {
    const writes = [];
    dispatch({ type: FLUSH, result: (write) => writes.push(write) });
    // redux-persist resolves a failed write too, after it has called the error handler.
    await Promise.all(writes);
    return !getState().persistence.unsavedSliceNames.includes(sliceName);
  };
}
