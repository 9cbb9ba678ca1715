import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';

interface DeviceState {
  /** Survives sign-out, so that operations queued before and after it do not conflict. */
  deviceId: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time until which the background service stays off. */
  servicePausedUntil: number | null;
}

const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    deviceId: generateUuid(),
    clockOffsetMs: 0,
    servicePausedUntil: null,
  }),
  reducers: {
    /** Moves the offset only as far as the bounds require, so a slow response does not disturb it. */
    clockOffsetMeasured(state, { payload }: PayloadAction<{ minimum: number; maximum: number }>) {
      state.clockOffsetMs = Math.min(
        Math.max(state.clockOffsetMs, payload.minimum),
        payload.maximum,
      );
    },
    servicePauseChanged(state, { payload: pausedUntil }: PayloadAction<number | null>) {
      state.servicePausedUntil = pausedUntil;
    },
  },
});

export const { clockOffsetMeasured, servicePauseChanged } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
