import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { DispatchJobCard, RecentWorkLink, RunningJobTimer } from '../../../components/jobs';
import { ConflictBanners, ConnectivityBanner, FirstSyncGate } from '../../../components/sync';
import { AppText, CardList, EmptyState } from '../../../components/ui';
import { useMachinesById, useOpenJobs, useRefresh, useRunningTimer } from '../../../hooks';
import { filterCalls, NO_FILTERS } from '../filters';
import { CallFilterBar } from './CallFilterBar';

export function CallQueue(): ReactElement {
  const { calls } = useOpenJobs();
  const machinesById = useMachinesById();
  const runningTimer = useRunningTimer();
  const { isRefreshing, refreshRecords } = useRefresh();
  const [filters, setFilters] = useState(NO_FILTERS);

  const matchingCalls = filterCalls(calls, machinesById, filters);
  const unassignedCalls = matchingCalls.filter(call => call.assigneeId === null);
  const assignedCalls = matchingCalls.filter(call => call.assigneeId !== null);

  return (
    <CardList
      data={[...unassignedCalls, ...assignedCalls]}
      renderItem={({ item }) => <DispatchJobCard job={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      ListHeaderComponent={
        <>
          {runningTimer && <RunningJobTimer timer={runningTimer} />}
          <ConnectivityBanner />
          <ConflictBanners />
          <CallFilterBar filters={filters} onChange={setFilters} />
          <AppText variant="detail" color="textSecondary">
            {matchingCalls.length} open · {unassignedCalls.length} unassigned
          </AppText>
        </>
      }
      ListEmptyComponent={
        <FirstSyncGate>
          {calls.length === 0 ? (
            <EmptyState
              icon={ClipboardList}
              title="No open calls"
              message="Tap + when a customer calls."
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No matching calls"
              message="No open call matches this search and these filters."
              action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
            />
          )}
        </FirstSyncGate>
      }
      ListFooterComponent={<RecentWorkLink />}
    />
  );
}
