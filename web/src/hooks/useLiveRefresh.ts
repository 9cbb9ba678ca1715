import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToChanges } from '../api/pushSocket';
import { API_QUERY_KEY } from './useApiQuery';
import { useSession } from './useSession';

/** Refetches the queries on screen after anyone's commit, except reports, which are expensive. */
export function useLiveRefresh(): void {
  const session = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    let isRefetching = false;
    let hasChanges = false;

    // An invalidation cancels running fetches, so overlapping ones would starve a slow query.
    return subscribeToChanges(session, async () => {
      hasChanges = true;
      if (isRefetching) {
        return;
      }
      isRefetching = true;
      while (hasChanges) {
        hasChanges = false;
        await queryClient.invalidateQueries({
          queryKey: [API_QUERY_KEY],
          predicate: ({ queryKey: [, path] }) => !String(path).startsWith('/reports'),
        });
      }
      isRefetching = false;
    });
  }, [session, queryClient]);
}
