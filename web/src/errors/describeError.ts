import { getApiError } from '../../../src/api/errors';
import type { ErrorCode } from '../../../src/api/schema';
import { getErrorCodeMessage, getErrorMessage } from '../../../src/domain/errorMessages';
import { accountErrors } from './accountErrors';
import { billingErrors } from './billingErrors';
import { customerErrors } from './customerErrors';
import { dispatchErrors } from './dispatchErrors';
import { inventoryErrors } from './inventoryErrors';

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

/** Words the codes that only the office meets, and overrides the phone's wording. */
const OFFICE_MESSAGES: ErrorMessages = {
  record_changed:
    'Someone else changed this while you were editing. Cancel to see their changes, or save again to replace them.',
  ...accountErrors,
  ...billingErrors,
  ...customerErrors,
  ...dispatchErrors,
  ...inventoryErrors,
};

export const REQUIRED_FIELD_MESSAGE = 'This field is required.';

export function describeErrorCode(code: ErrorCode): string {
  return OFFICE_MESSAGES[code] ?? getErrorCodeMessage(code);
}

export function describeError(error: unknown): string {
  const apiError = getApiError(error);
  return apiError ? describeErrorCode(apiError.code) : getErrorMessage(error);
}

/** Describes an error that is shown beside its field. */
export function describeFieldError(error: unknown): string {
  return getApiError(error)?.code === 'field_required'
    ? REQUIRED_FIELD_MESSAGE
    : describeError(error);
}
