import { useNavigation } from '@react-navigation/native';
import Forklift from 'lucide-react-native/icons/forklift';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/ui';
import { searchMachines } from '../../../domain/machineSearch';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser, useMachines } from '../../../hooks';

interface Props {
  searchText: string;
  onClearFilters: () => void;
}

/** Distinguishes a failed lookup, an empty registry and filters that hide every match. */
export function NoMachines({ searchText, onClearFilters }: Props): ReactElement {
  const navigation = useNavigation();
  const machines = useMachines();
  const createAction = isDispatcher(useCurrentUser())
    ? {
        label: 'Create machine',
        onPress: () => navigation.navigate('MachineForm', { unitNumber: searchText.toUpperCase() }),
      }
    : undefined;

  if (searchText !== '' && searchMachines(machines, searchText).length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No machine found"
        message={`Check the number, or ${createAction ? 'add' : 'ask the office to add'} the machine.`}
        action={createAction}
      />
    );
  }
  if (machines.length === 0) {
    return (
      <EmptyState
        icon={Forklift}
        title="No machines yet"
        message={
          createAction
            ? 'Add one here, or import the whole fleet in the office app.'
            : 'Machines appear here when the office adds them.'
        }
        action={createAction}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No matching machines"
      message="No machine matches these filters."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}
