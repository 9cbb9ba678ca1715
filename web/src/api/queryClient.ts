import { QueryClient } from '@tanstack/react-query';
import { getApiError } from '../../../src/api/errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode pauses requests while offline, which would hide the failure.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount === 0 && getApiError(error) === null,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
