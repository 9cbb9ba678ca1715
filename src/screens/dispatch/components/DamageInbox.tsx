import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { FirstSyncGate } from '../../../components/sync';
import { CardList, EmptyState } from '../../../components/ui';
import { useDamageInbox, useRefresh } from '../../../hooks';
import { DamageCard } from './DamageCard';

export function DamageInbox(): ReactElement {
  const calls = useDamageInbox();
  const { isRefreshing, refreshRecords } = useRefresh();

  return (
    <CardList
      data={calls}
      renderItem={({ item }) => <DamageCard call={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      ListEmptyComponent={
        <FirstSyncGate>
          <EmptyState
            icon={ShieldCheck}
            title="No damage to review"
            message="Calls appear here when a technician flags customer damage."
          />
        </FirstSyncGate>
      }
    />
  );
}
