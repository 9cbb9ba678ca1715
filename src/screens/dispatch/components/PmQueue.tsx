import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { DispatchJobCard } from '../../../components/jobs';
import { FirstSyncGate } from '../../../components/sync';
import { CardList, EmptyState } from '../../../components/ui';
import { useOpenJobs, useRefresh } from '../../../hooks';

export function PmQueue(): ReactElement {
  const { pmJobs } = useOpenJobs();
  const { isRefreshing, refreshRecords } = useRefresh();

  return (
    <CardList
      data={pmJobs}
      renderItem={({ item }) => <DispatchJobCard job={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      ListEmptyComponent={
        <FirstSyncGate>
          <EmptyState
            icon={CalendarCheck}
            title="No PM due"
            message="PM jobs appear here when a schedule comes due."
          />
        </FirstSyncGate>
      }
    />
  );
}
