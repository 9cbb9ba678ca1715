import type { User } from '../api/schema';

/** An administrator has a dispatcher's rights. */
export function isDispatcher(user: Pick<User, 'role'>): boolean {
  return user.role !== 'technician';
}
