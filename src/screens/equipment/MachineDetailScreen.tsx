import Forklift from 'lucide-react-native/icons/forklift';
import { useState, type ReactElement } from 'react';
import { BackHeader, EmptyState, Screen, ScreenTabs, type Option } from '../../components/ui';
import { useMachine, useRefresh } from '../../hooks';
import type { ScreenProps } from '../ScreenProps';
import { HistoryTab } from './components/HistoryTab';
import { MachineStatusBadge } from './components/MachineStatusBadge';
import { MeterTab } from './components/MeterTab';
import { SchedulesTab } from './components/SchedulesTab';

type TabName = 'history' | 'meter' | 'schedules';

const TAB_OPTIONS: Option<TabName>[] = [
  { value: 'history', label: 'History' },
  { value: 'meter', label: 'Meter' },
  { value: 'schedules', label: 'Schedules' },
];

export function MachineDetailScreen({ route }: ScreenProps<'MachineDetail'>): ReactElement {
  const machine = useMachine(route.params.machineId);
  const { refreshRecords } = useRefresh();
  const [selectedTab, setSelectedTab] = useState<TabName>('history');

  if (!machine) {
    return (
      <Screen>
        <BackHeader title="Machine" />
        <EmptyState
          icon={Forklift}
          title="This machine isn’t on your phone"
          message="It may still be downloading."
          action={{ label: 'Check again', onPress: refreshRecords }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <BackHeader
        title={machine.unitNumber}
        trailing={<MachineStatusBadge status={machine.status} />}
      />
      <ScreenTabs options={TAB_OPTIONS} value={selectedTab} onChange={setSelectedTab} />
      {selectedTab === 'history' && <HistoryTab machine={machine} />}
      {selectedTab === 'meter' && <MeterTab machine={machine} />}
      {selectedTab === 'schedules' && <SchedulesTab machine={machine} />}
    </Screen>
  );
}
