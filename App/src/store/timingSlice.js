import { createSlice } from '@reduxjs/toolkit';

/**
 * The last valid location of the timing form. An empty `longitudeText` means an estimate, and an
 * empty `utcOffsetText` the device's time zone. `cityName` is the `nameEn` of a chosen city.
 */
export const timingSlice = createSlice({
  name: 'timing',
  initialState: {
    longitudeText: '',
    utcOffsetText: '',
    isDaylightSaving: false,
    isFromDevice: false,
    cityName: null,
  },
  reducers: {
    locationChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { locationChanged } = timingSlice.actions;
