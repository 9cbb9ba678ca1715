import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ConnectivityBanner } from '../../components/sync';
import {
  ActionBar,
  BackHeader,
  Button,
  Card,
  CardList,
  EmptyState,
  FieldGrid,
  Screen,
} from '../../components/ui';
import { useRefresh, useSyncStatus, useUnsyncedWork } from '../../hooks';
import { formatDateTime } from '../../utils/formatTime';
import { UnsyncedItemCard } from './components/UnsyncedItemCard';
import { describeSyncStatus } from './messages';

export function SyncStatusScreen(): ReactElement {
  const syncStatus = useSyncStatus();
  const { items, retryItem, discardItem } = useUnsyncedWork();
  const { isRefreshing, refreshRecords } = useRefresh();

  return (
    <Screen>
      <BackHeader title="Sync Status" />
      <CardList
        data={items}
        renderItem={({ item }) => (
          <UnsyncedItemCard
            item={item}
            onRetry={() => retryItem(item.id)}
            onDiscard={() => discardItem(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <ConnectivityBanner />
            <Card>
              <FieldGrid
                fields={[
                  { label: 'Status', value: describeSyncStatus(syncStatus) },
                  {
                    label: 'Last synced',
                    value: syncStatus.lastSyncAt && formatDateTime(syncStatus.lastSyncAt),
                  },
                ]}
              />
            </Card>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title="Everything is sent"
            message="The office has all the work saved on this phone."
          />
        }
      />
      <ActionBar>
        <Button
          label="Sync now"
          icon={RefreshCw}
          isLoading={isRefreshing}
          onPress={refreshRecords}
        />
      </ActionBar>
    </Screen>
  );
}
