import { createAction } from '@reduxjs/toolkit';
import type { Changes, SyncPage } from '../api/schema';
import type { PhoneOperation } from '../domain/applyOperation';

/** The server has applied the operation or found it stale. */
export interface OperationOutcome {
  operation: PhoneOperation;
  changes: Changes;
  isConflict: boolean;
}

// Each of these actions changes several slices, which are then stored in one atomic write.

export const operationsQueued = createAction<PhoneOperation[]>('operationsQueued');

export const operationsSettled = createAction<OperationOutcome[]>('operationsSettled');

/** `isFirstPage` marks the beginning of a first pull, which replaces the cached records. */
export const pageReceived = createAction<{ page: SyncPage; isFirstPage: boolean }>('pageReceived');

/** Clears everything but unsent work. */
export const signedOut = createAction('signedOut');
