import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const adapter = createEntityAdapter({
  sortComparer: (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
});

/** The metadata of the saved views, newest first. `savedViewStorage` holds the records. */
export const savedViewsSlice = createSlice({
  name: 'savedViews',
  initialState: adapter.getInitialState({ status: 'loading', unreadableCount: 0 }),
  reducers: {
    savedViewsRequested(state) {
      state.status = 'loading';
    },
    savedViewsLoaded(state, { payload: { views, unreadableCount } }) {
      adapter.setAll(state, views);
      state.status = 'ready';
      state.unreadableCount = unreadableCount;
    },
    savedViewsLoadFailed(state) {
      state.status = 'failed';
    },
    savedViewStored: adapter.setOne,
    savedViewDeleted: adapter.removeOne,
  },
});

export const { selectAll: selectSavedViews, selectById: selectSavedView } = adapter.getSelectors(
  (state) => state.savedViews,
);

export const {
  savedViewDeleted,
  savedViewsLoaded,
  savedViewsLoadFailed,
  savedViewsRequested,
  savedViewStored,
} = savedViewsSlice.actions;
