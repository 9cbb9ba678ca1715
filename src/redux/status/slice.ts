import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../services/PermissionStatus';

interface StatusState {
  isNetworkConnected: boolean;
  /** Whether the last sync on this network reached the server, or null before one has ended. */
  isServerReachable: boolean | null;
  notificationPermission: PermissionStatus | null;
  /** One element for each mounted job screen. */
  displayedJobIds: string[];
}

const initialState: StatusState = {
  isNetworkConnected: true,
  isServerReachable: null,
  notificationPermission: null,
  displayedJobIds: [],
};

const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected !== state.isNetworkConnected) {
        state.isNetworkConnected = isConnected;
        state.isServerReachable = null;
      }
    },
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable;
    },
    notificationPermissionChanged(state, { payload }: PayloadAction<PermissionStatus>) {
      state.notificationPermission = payload;
    },
    jobScreenOpened(state, { payload: jobId }: PayloadAction<string>) {
      state.displayedJobIds.push(jobId);
    },
    jobScreenClosed(state, { payload: jobId }: PayloadAction<string>) {
      state.displayedJobIds.splice(state.displayedJobIds.indexOf(jobId), 1);
    },
  },
});

export const {
  networkChanged,
  reachabilityChanged,
  notificationPermissionChanged,
  jobScreenOpened,
  jobScreenClosed,
} = statusSlice.actions;
export const statusReducer = statusSlice.reducer;
