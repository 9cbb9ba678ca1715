import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { DispatchJobCard, TechnicianChip } from '../../../components/jobs';
import { ConnectivityBanner, FirstSyncGate } from '../../../components/sync';
import {
  AppText,
  CardList,
  EmptyState,
  ListRow,
  RowGroup,
  SearchRow,
  TextButton,
  WrapRow,
} from '../../../components/ui';
import { searchMachines } from '../../../domain/machineSearch';
import { useMachines, useOpenJobs, useRefresh, useSchedulesDueSoon } from '../../../hooks';

export function PmQueue(): ReactElement {
  const navigation = useNavigation();
  const { pmJobs } = useOpenJobs();
  const machines = useMachines();
  const dueSoonCount = useSchedulesDueSoon().length;
  const { isRefreshing, refreshRecords } = useRefresh();
  const [searchText, setSearchText] = useState('');
  const [technicianId, setTechnicianId] = useState<string | null>(null);

  const machineIds = useMemo(
    () => new Set(searchMachines(machines, searchText).map(machine => machine.id)),
    [machines, searchText],
  );
  const matchingJobs = pmJobs.filter(
    job =>
      machineIds.has(job.machineId) && (technicianId === null || job.assigneeId === technicianId),
  );
  const unassignedJobs = matchingJobs.filter(job => job.assigneeId === null);
  const assignedJobs = matchingJobs.filter(job => job.assigneeId !== null);

  function clearFilters(): void {
    setSearchText('');
    setTechnicianId(null);
  }

  return (
    <CardList
      data={[...unassignedJobs, ...assignedJobs]}
      renderItem={({ item }) => <DispatchJobCard job={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      ListHeaderComponent={
        <>
          <ConnectivityBanner />
          <SearchRow
            placeholder="Unit, serial, make or model"
            value={searchText}
            onChangeText={setSearchText}
          />
          <WrapRow isJustified>
            <TechnicianChip value={technicianId} onChange={setTechnicianId} />
            <TextButton
              icon={CalendarClock}
              label={`${dueSoonCount} due soon`}
              onPress={() => navigation.navigate('DueSoon')}
            />
          </WrapRow>
          <AppText variant="detail" color="textSecondary">
            {matchingJobs.length} open · {unassignedJobs.length} unassigned
          </AppText>
        </>
      }
      ListEmptyComponent={
        <FirstSyncGate>
          {pmJobs.length === 0 ? (
            <EmptyState
              icon={CalendarCheck}
              title="No PM due"
              message="PM jobs appear here when a schedule comes due."
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No matching PM jobs"
              message="No open PM job matches this search and technician."
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          )}
        </FirstSyncGate>
      }
      ListFooterComponent={
        <RowGroup>
          <ListRow
            icon={ListChecks}
            label="PM templates"
            onPress={() => navigation.navigate('Templates')}
          />
        </RowGroup>
      }
    />
  );
}
