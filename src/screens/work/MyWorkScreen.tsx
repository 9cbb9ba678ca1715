import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { JobCard, RecentWorkLink, RunningJobTimer } from '../../components/jobs';
import {
  ConflictBanners,
  ConnectivityBanner,
  FirstSyncGate,
  UnsyncedBadge,
} from '../../components/sync';
import {
  CardList,
  EmptyState,
  FloatingAddButton,
  Screen,
  SegmentedControl,
  TitleHeader,
} from '../../components/ui';
import type { Job } from '../../domain/jobs';
import { useMyWork, useRefresh, useRunningTimer } from '../../hooks';
import { NotificationBanner } from './components/NotificationBanner';

const EMPTY_MESSAGES = {
  calls: 'Calls appear here when the office assigns them to you. Tap + to create one.',
  pmJobs: 'PM jobs appear here when one of your machines is due for service.',
};

export function MyWorkScreen(): ReactElement {
  const navigation = useNavigation();
  const myWork = useMyWork();
  const runningTimer = useRunningTimer();
  const { isRefreshing, refreshRecords } = useRefresh();
  const [selectedTab, setSelectedTab] = useState<'calls' | 'pmJobs'>('calls');

  return (
    <Screen>
      <TitleHeader title="My Work" trailing={<UnsyncedBadge />} />
      <CardList<Job>
        data={myWork[selectedTab]}
        renderItem={({ item }) => <JobCard job={item} />}
        refreshing={isRefreshing}
        onRefresh={refreshRecords}
        ListHeaderComponent={
          <>
            {runningTimer && <RunningJobTimer timer={runningTimer} />}
            <ConnectivityBanner />
            <NotificationBanner />
            <ConflictBanners />
            <SegmentedControl
              options={[
                { value: 'calls', label: `Calls ${myWork.calls.length}` },
                { value: 'pmJobs', label: `PM ${myWork.pmJobs.length}` },
              ]}
              value={selectedTab}
              onChange={setSelectedTab}
            />
          </>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyState
              icon={Wrench}
              title="No work assigned"
              message={EMPTY_MESSAGES[selectedTab]}
            />
          </FirstSyncGate>
        }
        ListFooterComponent={<RecentWorkLink />}
      />
      <FloatingAddButton label="New Call" onPress={() => navigation.navigate('NewCall')} />
    </Screen>
  );
}
