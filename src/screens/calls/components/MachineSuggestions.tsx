import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { Banner, SuggestionList } from '../../../components/ui';
import { suggestMachines } from '../../../domain/machineSearch';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser, useMachines } from '../../../hooks';

interface Props {
  query: string;
  onSelect: (machine: Machine) => void;
}

export function MachineSuggestions({ query, onSelect }: Props): ReactElement {
  const navigation = useNavigation();
  const canCreateMachine = isDispatcher(useCurrentUser());
  const machines = suggestMachines(useMachines(), query);

  if (machines.length > 0) {
    return (
      <SuggestionList
        items={machines}
        describeItem={machine => ({ label: machine.unitNumber, description: machine.description })}
        onSelect={onSelect}
      />
    );
  }
  const createAction = {
    label: 'Create machine',
    onPress: () => navigation.navigate('MachineForm', { unitNumber: query }),
  };
  return (
    <Banner
      tone="warning"
      icon={SearchX}
      title="No machine found"
      message={
        canCreateMachine
          ? 'Check the number, or add the machine.'
          : 'Check the number, or ask the office to add the machine.'
      }
      action={canCreateMachine ? createAction : undefined}
    />
  );
}
