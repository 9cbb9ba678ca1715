import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhoneOperation } from '../../domain/applyOperation';
import { hasItem, type Collection } from '../../domain/records';
import { operationsQueued } from '../actions';

interface DraftsState {
  /** Text being typed, as operations that are ready to queue. Keyed by call or checklist item id. */
  operations: Collection<PhoneOperation>;
}

const initialState: DraftsState = { operations: {} };

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<{ recordId: string; operation: PhoneOperation }>) {
      state.operations[action.payload.recordId] = action.payload.operation;
    },
  },
  extraReducers: builder =>
    builder.addCase(operationsQueued, (state, { payload: queuedOperations }) => {
      // Each keystroke has its own operation id, so text typed during the commit remains a draft.
      for (const [recordId, draft] of Object.entries(state.operations)) {
        if (draft && hasItem(queuedOperations, draft.id)) {
          delete state.operations[recordId];
        }
      }
    }),
});

export const { draftChanged } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;
