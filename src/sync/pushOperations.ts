import { getRejectionCode } from '../api/errors';
import { getOperationConflict, postOperation } from '../api/outbox';
import type { PhoneOperation } from '../domain/applyOperation';
import { operationSettled } from '../redux/actions';
import { selectSendableOperations } from '../redux/outbox/selectors';
import { operationFailed } from '../redux/outbox/slice';
import type { RootState } from '../redux/rootReducer';
import { receiveRecords } from './receiveRecords';
import type { SessionContext } from './session';

/**
 * Sends the outbox in order, and rejects at the first failure that a retry can resolve. It does not
 * wait for storage: after a restart, the server answers a repeated operation with its stored outcome.
 */
export async function pushOperations(
  context: SessionContext,
  onAnswered: () => void,
): Promise<void> {
  let operation = selectNextOperation(context.store.getState());
  while (operation) {
    await pushOperation(context, operation);
    onAnswered();
    operation = selectNextOperation(context.store.getState());
  }
}

export function selectNextOperation(state: RootState): PhoneOperation | undefined {
  const operation = selectSendableOperations(state).at(0);
  // A removal that overtook its photo's upload would remove nothing.
  const isAwaitingUpload =
    operation?.op === 'removePhoto' &&
    state.photos.uploads[operation.payload.photoId]?.uploadState === 'uploading';
  return isAwaitingUpload ? undefined : operation;
}

async function pushOperation(context: SessionContext, operation: PhoneOperation): Promise<void> {
  try {
    const { changes } = await postOperation(context.client, operation);
    receiveRecords(context, operationSettled({ operation, changes, isConflict: false }));
  } catch (error) {
    const conflict = getOperationConflict(error);
    if (conflict) {
      receiveRecords(
        context,
        operationSettled({ operation, changes: conflict.changes, isConflict: true }),
      );
      return;
    }
    const lastError = getRejectionCode(error);
    context.store.dispatch(operationFailed({ id: operation.id, lastError }));
    if (lastError === null) {
      throw error;
    }
  }
}
