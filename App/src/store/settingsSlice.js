import { createSlice } from '@reduxjs/toolkit';

export const POINT_SIZE_RANGE = { min: 0.7, max: 1.6 };
export const HINT_RADIUS_RANGE_CM = { min: 2, max: 15 };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    labelLanguage: 'chinese',
    pointSize: 1,
    hintRadiusCm: 8,
    areHintsEnabled: true,
    isLocationEnabled: true,
    interfaceLanguage: 'system',
    appearance: 'system',
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
