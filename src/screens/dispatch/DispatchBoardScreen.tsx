import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { UnsyncedBadge } from '../../components/sync';
import { FloatingAddButton, Screen, ScreenTabs, TitleHeader } from '../../components/ui';
import { useDamageInbox, useOpenJobs } from '../../hooks';
import { CallQueue } from './components/CallQueue';
import { DamageInbox } from './components/DamageInbox';
import { PmQueue } from './components/PmQueue';

export function DispatchBoardScreen(): ReactElement {
  const navigation = useNavigation();
  const { calls, pmJobs } = useOpenJobs();
  const damageCalls = useDamageInbox();
  const [selectedTab, setSelectedTab] = useState<'calls' | 'pm' | 'damage'>('calls');

  return (
    <Screen>
      <TitleHeader title="Dispatch Board" trailing={<UnsyncedBadge />} />
      <ScreenTabs
        options={[
          { value: 'calls', label: `Calls ${calls.length}` },
          { value: 'pm', label: `PM ${pmJobs.length}` },
          { value: 'damage', label: `Damage ${damageCalls.length}` },
        ]}
        value={selectedTab}
        onChange={setSelectedTab}
      />
      {selectedTab === 'calls' && <CallQueue />}
      {selectedTab === 'pm' && <PmQueue />}
      {selectedTab === 'damage' && <DamageInbox />}
      <FloatingAddButton label="New Call" onPress={() => navigation.navigate('NewCall')} />
    </Screen>
  );
}
