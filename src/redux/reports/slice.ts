import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SummaryReport } from '../../api/schema';
import type { SummaryReportParameters } from '../../api/summaryReport';
import { signedOut } from '../actions';

export interface SummaryReportResult {
  parameters: SummaryReportParameters;
  report: SummaryReport;
  fetchedAt: string;
}

const initialState: { lastSummary: SummaryReportResult | null } = { lastSummary: null };

const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    summaryReportReceived(state, { payload }: PayloadAction<SummaryReportResult>) {
      state.lastSummary = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { summaryReportReceived } = reportsSlice.actions;
export const reportsReducer = reportsSlice.reducer;
