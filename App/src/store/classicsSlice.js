import { createSlice } from '@reduxjs/toolkit';

export const classicsSlice = createSlice({
  name: 'classics',
  initialState: { script: 'simplified' },
  reducers: {
    scriptChanged(state, action) {
      state.script = action.payload;
    },
  },
});

export const { scriptChanged } = classicsSlice.actions;
