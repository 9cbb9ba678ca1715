import type { useSyncStatus } from '../../hooks';
import { formatCount } from '../../utils/formatCount';

export function describeSyncStatus({
  connectivity,
  unsyncedCount,
  lastSyncAt,
}: ReturnType<typeof useSyncStatus>): string {
  if (unsyncedCount > 0) {
    return `${unsyncedCount} unsynced`;
  }
  if (connectivity !== 'online') {
    return 'Not connected';
  }
  return lastSyncAt === null ? 'Downloading' : 'Up to date';
}

export function describeSignOut(unsyncedCount: number, isTimerRunning: boolean): string {
  return [
    unsyncedCount > 0 &&
      `You have ${formatCount(unsyncedCount, 'unsent change')}. Unsent work stays on this phone, and the office won’t get it until you sign in here again.`,
    isTimerRunning && 'Your timer keeps running.',
    'You need a connection to sign back in.',
  ]
    .filter(Boolean)
    .join(' ');
}
