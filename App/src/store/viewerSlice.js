import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { layersCleared, layersRestored } from './layersSlice';

export const viewerSlice = createSlice({
  name: 'viewer',
  initialState: {
    selectedPointCode: null,
    highlightedMeridianId: null,
    isMeasurementVisible: false,
    areNamesHidden: false,
  },
  reducers: {
    /** A payload of null clears the selection. */
    pointSelected(state, { payload: pointCode }) {
      state.selectedPointCode = pointCode;
    },
    /** A payload of null clears the highlight. */
    meridianHighlighted(state, { payload: meridianId }) {
      state.highlightedMeridianId = meridianId;
    },
    measurementToggled(state) {
      state.isMeasurementVisible = !state.isMeasurementVisible;
    },
    namesToggled(state) {
      state.areNamesHidden = !state.areNamesHidden;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(layersCleared, layersRestored), (state) => {
      state.selectedPointCode = null;
      state.highlightedMeridianId = null;
    });
  },
});

/** A highlighted meridian is drawn whether or not it is among `enabledIds`. */
export function getDrawnMeridianIds(enabledIds, highlightedId) {
  return [...new Set([...enabledIds, highlightedId])].filter(Boolean);
}

export const { measurementToggled, meridianHighlighted, namesToggled, pointSelected } =
  viewerSlice.actions;
