import { createAction } from '@reduxjs/toolkit';
import type { Changes, SyncPage } from '../api/schema';
import type { PhoneOperation } from '../domain/applyOperation';

// Each of these actions changes several slices, which are then stored in one atomic write.

export const operationsQueued = createAction<PhoneOperation[]>('operationsQueued');

/** The server has applied the operation or found it stale. */
export const operationSettled = createAction<{
  operation: PhoneOperation;
  changes: Changes;
  isConflict: boolean;
}>('operationSettled');

/** `isFirstPage` marks the beginning of a first pull, which replaces the cached records. */
export const pageReceived = createAction<{ page: SyncPage; isFirstPage: boolean }>('pageReceived');

/** Clears everything but unsent work. */
export const signedOut = createAction('signedOut');
