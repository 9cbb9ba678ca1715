import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createNotice, type Notice } from '../../domain/notices';
import { removeItem, upsertItem } from '../../domain/records';
import { operationsSettled, signedOut } from '../actions';

const initialState: { items: Notice[] } = { items: [] };

const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeDismissed(state, { payload: id }: PayloadAction<string>) {
      state.items = removeItem(state.items, id);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(operationsSettled, (state, { payload: outcomes }) => {
        for (const { operation, changes, isConflict } of outcomes) {
          const notice = createNotice(operation, changes, isConflict);
          if (notice) {
            state.items = upsertItem(state.items, notice);
          }
        }
      })
      .addCase(signedOut, () => initialState),
});

export const { noticeDismissed } = noticesSlice.actions;
export const noticesReducer = noticesSlice.reducer;
