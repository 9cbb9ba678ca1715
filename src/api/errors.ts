import { isAxiosError } from 'axios';
import type { ApiError, ErrorCode } from './schema';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns this API's error body, or null for a network failure or a page from a proxy or captive portal. */
export function getApiError(error: unknown): ApiError | null {
  const body = isAxiosError<Partial<ApiError> | null>(error) ? error.response?.data : null;
  return typeof body?.code === 'string' && typeof body.message === 'string'
    ? (body as ApiError)
    : null;
}

/** Reports whether a request ended without a response from this API. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && getApiError(error) === null;
}

/** Returns the code with which this API refused a request's content, or null when a retry can succeed. */
export function getRejectionCode(error: unknown): ErrorCode | null {
  const code = getApiError(error)?.code;
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (!code || !status || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return null;
  }
  return code === 'account_inactive' ? null : code;
}
