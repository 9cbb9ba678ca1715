import { isAxiosError } from 'axios';
import type { ApiError } from './schema';

/** Returns this API's error body, or null for a network failure or a page from a proxy or captive portal. */
export function getApiError(error: unknown): ApiError | null {
  const body = isAxiosError<Partial<ApiError> | null>(error) ? error.response?.data : null;
  return typeof body?.code === 'string' && typeof body.message === 'string'
    ? (body as ApiError)
    : null;
}
