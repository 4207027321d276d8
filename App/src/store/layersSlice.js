import { createSlice } from '@reduxjs/toolkit';
import { toggleItem } from './toggleItem';

const EMPTY_LAYERS = {
  meridianIds: [],
  categories: [],
  areAllPointsVisible: false,
  pinnedPointCodes: [],
};

export const layersSlice = createSlice({
  name: 'layers',
  initialState: { ...EMPTY_LAYERS, meridianIds: ['ST', 'SP', 'PC', 'CV'] },
  reducers: {
    meridianToggled(state, { payload: meridianId }) {
      state.meridianIds = toggleItem(state.meridianIds, meridianId);
    },
    meridiansEnabled(state, { payload: meridianIds }) {
      state.meridianIds = [...new Set([...state.meridianIds, ...meridianIds])];
    },
    categoryToggled(state, { payload: category }) {
      state.categories = toggleItem(state.categories, category);
    },
    allPointsToggled(state) {
      state.areAllPointsVisible = !state.areAllPointsVisible;
    },
    pointPinToggled(state, { payload: pointCode }) {
      state.pinnedPointCodes = toggleItem(state.pinnedPointCodes, pointCode);
    },
    layersCleared: () => EMPTY_LAYERS,
    layersRestored: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const {
  allPointsToggled,
  categoryToggled,
  layersCleared,
  layersRestored,
  meridiansEnabled,
  meridianToggled,
  pointPinToggled,
} = layersSlice.actions;
