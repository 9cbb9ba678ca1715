import { createReducer } from '@reduxjs/toolkit';
import { pageReceived, signedOut } from '../actions';

interface SyncState {
  cursor: string | null;
  /** The server's time and the company's date at the end of the last complete pull. */
  lastPull: { serverTime: string; companyDate: string } | null;
}

const initialState: SyncState = { cursor: null, lastPull: null };

export const syncReducer = createReducer(initialState, builder =>
  builder
    .addCase(pageReceived, (state, { payload: { page, isFirstPage } }) => {
      state.cursor = page.cursor;
      if (!page.hasMore) {
        state.lastPull = { serverTime: page.serverTime, companyDate: page.companyDate };
      } else if (isFirstPage) {
        state.lastPull = null;
      }
    })
    .addCase(signedOut, () => initialState),
);
