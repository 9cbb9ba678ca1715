import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../api/schema';
import type { PhoneOperation } from '../../domain/applyOperation';
import type { Collection } from '../../domain/records';
import { operationsSettled, operationsQueued } from '../actions';

export interface OutboxEntry {
  operation: PhoneOperation;
  attempts: number;
  /** Set when the server rejects the operation, which then waits for Retry or Discard. */
  lastError: ErrorCode | null;
}

interface OutboxState {
  /** Keyed by operation id. Key order is queue order. */
  entries: Collection<OutboxEntry>;
}

const initialState: OutboxState = { entries: {} };

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    operationFailed(state, action: PayloadAction<{ id: string; lastError: ErrorCode | null }>) {
      const entry = state.entries[action.payload.id];
      if (entry) {
        entry.attempts += 1;
        entry.lastError = action.payload.lastError;
      }
    },
    operationRetried(state, { payload: id }: PayloadAction<string>) {
      const entry = state.entries[id];
      if (entry) {
        entry.lastError = null;
      }
    },
    operationDiscarded(state, { payload: id }: PayloadAction<string>) {
      // An operation that was not rejected may have been applied.
      if (state.entries[id]?.lastError) {
        delete state.entries[id];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(operationsQueued, (state, { payload: operations }) => {
        for (const operation of operations) {
          state.entries[operation.id] = { operation, attempts: 0, lastError: null };
        }
      })
      .addCase(operationsSettled, (state, { payload: outcomes }) => {
        outcomes.forEach(({ operation }) => delete state.entries[operation.id]);
      }),
});

export const { operationFailed, operationRetried, operationDiscarded } = outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;
