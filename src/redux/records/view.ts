import { createSelector } from '@reduxjs/toolkit';
import { applyOperations, type PhoneOperation } from '../../domain/applyOperation';
import type { Records } from '../../domain/records';
import { selectOperations } from '../outbox/selectors';
import type { RootState } from '../rootReducer';

interface View {
  operations: PhoneOperation[];
  records: Records;
}

// An edit appends to the outbox, so the last view of the same server records needs only the new operations.
const lastViews = new WeakMap<Records, View>();

/** Selects the server's records with the unsent operations applied. */
export const selectView = createSelector(
  [(state: RootState) => state.records, selectOperations, (state: RootState) => state.user],
  (serverRecords, operations, user): Records => {
    const lastView = lastViews.get(serverRecords);
    const baseView: View = lastView?.operations.every((item, index) => item === operations[index])
      ? lastView
      : { operations: [], records: serverRecords };
    const newOperations = operations.slice(baseView.operations.length);
    const records = applyOperations(baseView.records, newOperations, user);
    lastViews.set(serverRecords, { operations, records });
    return records;
  },
);
