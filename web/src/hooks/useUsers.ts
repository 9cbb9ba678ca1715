import { useMemo } from 'react';
import type { Account } from '../../../src/api/schema';
import { MAX_PAGE_SIZE } from '../api/requests';
import { useApiQuery } from './useApiQuery';

interface UserDirectory {
  users: Account[];
  /** Returns an empty string for a null id, and while the users are loading. */
  getUserName(userId: string | null): string;
}

/** Returns every account of the company, disabled ones included, sorted by name. */
export function useUsers(): UserDirectory {
  const { data } = useApiQuery('/users', { query: { sort: 'name', pageSize: MAX_PAGE_SIZE } });

  return useMemo(() => {
    const users = data?.items ?? [];
    const namesById = new Map<string | null, string>(users.map(user => [user.id, user.name]));
    return { users, getUserName: userId => namesById.get(userId) ?? '' };
  }, [data]);
}
