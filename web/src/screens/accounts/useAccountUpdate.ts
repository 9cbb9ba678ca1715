import type { UseMutationResult } from '@tanstack/react-query';
import type { Account, UserPatch } from '../../../../src/api/schema';
import { useApiMutation, useCurrentUser, useSession } from '../../hooks';

export function useAccountUpdate(accountId: string): UseMutationResult<Account, Error, UserPatch> {
  const session = useSession();
  const currentUser = useCurrentUser();

  return useApiMutation(async (client, patch: UserPatch) => {
    const response = await client.patch<Account>(`/users/${accountId}`, patch);
    if (accountId === currentUser.id) {
      await session.restoreUser();
    }
    return response.data;
  });
}
