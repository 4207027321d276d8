import { createSlice } from '@reduxjs/toolkit';
import { GUEST_MOVEMENT_ORDERS, MOVEMENT_START_RULES } from '../domain/yunqi';

/** The allowed values of each option. */
export const YUNQI_OPTION_VALUES = {
  timeZone: ['device', 'beijing'],
  guestMovementOrder: GUEST_MOVEMENT_ORDERS,
  movementStartRule: MOVEMENT_START_RULES,
};

export const yunqiSlice = createSlice({
  name: 'yunqi',
  initialState: {
    timeZone: 'device',
    guestMovementOrder: 'suwen',
    movementStartRule: 'termOffset',
  },
  reducers: {
    yunqiOptionsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { yunqiOptionsChanged } = yunqiSlice.actions;
