import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useRefresh, useSyncStatus } from '../../hooks';
import { EmptyState, ListSkeleton } from '../ui';

/** Wraps a list's empty state, which would be untrue before the first pull has finished. */
export function FirstSyncGate({ children }: PropsWithChildren): ReactNode {
  const { connectivity, lastSyncAt } = useSyncStatus();
  const { refreshRecords } = useRefresh();

  if (lastSyncAt !== null) {
    return children;
  }
  if (connectivity === 'online') {
    return <ListSkeleton />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      title="Not downloaded yet"
      message="Connect to the internet to download this list."
      action={{ label: 'Try again', onPress: refreshRecords }}
    />
  );
}
