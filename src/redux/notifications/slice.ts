import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../actions';

const MAX_HANDLED_ID_COUNT = 500;

interface NotificationsState {
  /** The notifications that this phone has displayed or scheduled, oldest first. */
  handledIds: string[];
}

const initialState: NotificationsState = { handledIds: [] };

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationHandled(state, { payload: id }: PayloadAction<string>) {
      state.handledIds = [...state.handledIds, id].slice(-MAX_HANDLED_ID_COUNT);
    },
    notificationUnscheduled(state, { payload: id }: PayloadAction<string>) {
      state.handledIds = state.handledIds.filter(handledId => handledId !== id);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { notificationHandled, notificationUnscheduled } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
