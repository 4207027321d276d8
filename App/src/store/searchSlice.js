import { createSlice } from '@reduxjs/toolkit';

export const MAX_RECENT_POINT_COUNT = 8;

export const searchSlice = createSlice({
  name: 'search',
  initialState: { recentPointCodes: [] },
  reducers: {
    pointViewed(state, { payload: pointCode }) {
      const otherCodes = state.recentPointCodes.filter((code) => code !== pointCode);
      state.recentPointCodes = [pointCode, ...otherCodes].slice(0, MAX_RECENT_POINT_COUNT);
    },
    recentPointsCleared(state) {
      state.recentPointCodes = [];
    },
  },
});

export const { pointViewed, recentPointsCleared } = searchSlice.actions;
