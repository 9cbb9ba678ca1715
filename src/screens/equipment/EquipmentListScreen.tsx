import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FirstSyncGate, UnsyncedBadge } from '../../components/sync';
import { AppText, CardList, FloatingAddButton, Screen, TitleHeader } from '../../components/ui';
import { lookUpMachines } from '../../domain/machineSearch';
import { isDispatcher } from '../../domain/roles';
import { useCurrentUser, useMachines, useRefresh } from '../../hooks';
import { formatCount } from '../../utils/formatCount';
import { MachineFilterBar } from './components/MachineFilterBar';
import { MachineListCard } from './components/MachineListCard';
import { NoMachines } from './components/NoMachines';
import { filterMachines, NO_MACHINE_FILTERS } from './filters';

export function EquipmentListScreen(): ReactElement {
  const navigation = useNavigation();
  const canCreateMachine = isDispatcher(useCurrentUser());
  const machines = useMachines();
  const { isRefreshing, refreshRecords } = useRefresh();
  const [filters, setFilters] = useState(NO_MACHINE_FILTERS);
  const matchingMachines = useMemo(() => filterMachines(machines, filters), [machines, filters]);

  function openScannedMachine(code: string): void {
    const matches = lookUpMachines(machines, code);
    if (matches.length === 1) {
      navigation.navigate('MachineDetail', { machineId: matches[0].id });
    } else {
      setFilters({ ...NO_MACHINE_FILTERS, searchText: code });
    }
  }

  return (
    <Screen>
      <TitleHeader title="Equipment" trailing={<UnsyncedBadge />} />
      <CardList
        data={matchingMachines}
        renderItem={({ item }) => <MachineListCard machine={item} />}
        refreshing={isRefreshing}
        onRefresh={refreshRecords}
        ListHeaderComponent={
          <>
            <MachineFilterBar filters={filters} onChange={setFilters} onScan={openScannedMachine} />
            <AppText variant="detail" color="textSecondary" aria-live="polite">
              {formatCount(matchingMachines.length, 'machine')}
            </AppText>
          </>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <NoMachines
              searchText={filters.searchText.trim()}
              onClearFilters={() => setFilters(NO_MACHINE_FILTERS)}
            />
          </FirstSyncGate>
        }
      />
      {canCreateMachine && (
        <FloatingAddButton
          label="New Machine"
          onPress={() => navigation.navigate('MachineForm', {})}
        />
      )}
    </Screen>
  );
}
