import { createSelector } from '@reduxjs/toolkit';
import type { PhoneOperation, PhoneOperationName } from '../../domain/applyOperation';
import { memoizeByIdentity } from '../../domain/memoizeByIdentity';
import { getSubjectId, listChangedIds, listReferencedIds } from '../../domain/operationIds';
import { listItems } from '../../domain/records';
import type { RootState } from '../rootReducer';
import type { OutboxEntry } from './slice';

export const selectOutboxEntries = createSelector(
  [(state: RootState) => state.outbox.entries],
  entries => listItems(entries),
);

export const selectOperations = createSelector([selectOutboxEntries], entries =>
  entries.map(entry => entry.operation),
);

/** Omits the rejected operations, and the later ones that depend on their records. */
export const selectSendableOperations = createSelector([selectOutboxEntries], entries => {
  const blockedIds = new Set<string>();
  const sendableOperations: PhoneOperation[] = [];
  for (const { operation, lastError } of entries) {
    const isHeld =
      blockedIds.size > 0 && listReferencedIds(operation).some(id => blockedIds.has(id));
    if (lastError || isHeld) {
      blockedIds.add(getSubjectId(operation));
    } else {
      sendableOperations.push(operation);
    }
  }
  return sendableOperations;
});

// Each edit indexes the whole outbox again.
const getChangedIds = memoizeByIdentity(listChangedIds);

const selectEntriesByRecordId = createSelector([selectOutboxEntries], entries => {
  const entriesByRecordId = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    for (const id of getChangedIds(entry.operation)) {
      const recordEntries = entriesByRecordId.get(id) ?? [];
      recordEntries.push(entry);
      entriesByRecordId.set(id, recordEntries);
    }
  }
  return entriesByRecordId;
});

/** Returns the entries that change a record, optionally only those of one `op`. */
export function listRecordEntries(
  state: RootState,
  recordId: string,
  op?: PhoneOperationName,
): OutboxEntry[] {
  const entries = selectEntriesByRecordId(state).get(recordId) ?? [];
  return op ? entries.filter(entry => entry.operation.op === op) : entries;
}
