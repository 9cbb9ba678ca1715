import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../../src/api/client';
import { API_QUERY_KEY } from './useApiQuery';
import { useSession } from './useSession';

/** Sends a write, and stays pending until the queries on screen show its effect. */
export function useApiMutation<Result, Variables = void>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  const invalidateQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [API_QUERY_KEY] });

  return useMutation({
    mutationFn: variables => sendRequest(client, variables),
    onSuccess: invalidateQueries,
    // A conflict or a timeout can also have changed data. The error does not wait for the refetch.
    onError: () => {
      invalidateQueries();
    },
  });
}
