import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MeterReading } from '../../api/schema';
import type { Job } from '../../domain/jobs';
import type { Collection } from '../../domain/records';
import { signedOut } from '../actions';

/** The pages of one machine's list that have been fetched. */
interface CachedPages<Item> {
  items: Item[];
  nextCursor: string | null;
  /** Server time in Unix milliseconds. */
  fetchedAt: number;
}

/** Each list is keyed by machine id. */
interface HistoryState {
  jobs: Collection<CachedPages<Job>>;
  readings: Collection<CachedPages<MeterReading>>;
}

export type HistoryKind = keyof HistoryState;

/** `cursor` is the one that the page was requested with. */
type PageAction<Item> = PayloadAction<{
  machineId: string;
  cursor: string | null;
  page: CachedPages<Item>;
}>;

const initialState: HistoryState = { jobs: {}, readings: {} };

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    jobPageReceived: (state, action: PageAction<Job>) => storePage(state.jobs, action),
    readingPageReceived: (state, action: PageAction<MeterReading>) =>
      storePage(state.readings, action),
    historyPruned(state, action: PayloadAction<{ kind: HistoryKind; machineIds: string[] }>) {
      action.payload.machineIds.forEach(id => delete state[action.payload.kind][id]);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

/** A first page replaces the list. A later page is ignored unless it continues the list. */
function storePage<Item>(lists: Collection<CachedPages<Item>>, action: PageAction<Item>): void {
  const { machineId, cursor, page } = action.payload;
  const list = lists[machineId];
  if (cursor === null) {
    lists[machineId] = page;
  } else if (list?.nextCursor === cursor) {
    list.items.push(...page.items);
    list.nextCursor = page.nextCursor;
  }
}

export const { jobPageReceived, readingPageReceived, historyPruned } = historySlice.actions;
export const historyReducer = historySlice.reducer;
