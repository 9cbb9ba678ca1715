import { useRef } from 'react';
import { getApiError } from '../../../src/api/errors';
import type { OperationPayload } from '../../../src/api/outbox';
import { useOperation } from './useOperation';

type ReplacingOperationName = 'saveCustomer' | 'saveCatalogPart' | 'saveTemplate';

/**
 * Saves a form that replaces a whole record. If the record has changed since the form opened with
 * `version`, the first save is refused with a warning, and the second replaces the change.
 */
export function useRecordSave<Name extends ReplacingOperationName>(
  op: Name,
  version: number | undefined,
  successMessage: string,
): (payload: OperationPayload<Name>) => Promise<void> {
  const operation = useOperation(op);
  const baseVersion = useRef(version);

  return async payload => {
    try {
      await operation.send(payload, { baseVersion: baseVersion.current, successMessage });
    } catch (error) {
      if (getApiError(error)?.code === 'record_changed') {
        baseVersion.current = undefined;
      }
      throw error;
    }
  };
}
