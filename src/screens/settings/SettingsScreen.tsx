import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import {
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  TitleHeader,
  useConfirmedAction,
  useOpenModal,
} from '../../components/ui';
import {
  useAccount,
  useAuth,
  useBackgroundService,
  useRunningTimer,
  useSyncStatus,
} from '../../hooks';
import { BackgroundConnectionRow } from './components/BackgroundConnectionRow';
import { ChangePasswordSheet } from './components/ChangePasswordSheet';
import { ProfileCard } from './components/ProfileCard';
import { describeSignOut, describeSyncStatus } from './messages';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const runningTimer = useRunningTimer();
  const backgroundService = useBackgroundService();
  const { signOut } = useAuth();
  const { requestDeletion } = useAccount();
  const openModal = useOpenModal();
  const runConfirmedAction = useConfirmedAction();

  function handleRequestDeletion(): Promise<boolean> {
    return runConfirmedAction({
      title: 'Request data deletion?',
      message:
        'Your administrator will be asked to delete your account, name and email. The shop keeps its service and billing records.',
      confirmLabel: 'Send request',
      successMessage: 'Request sent to your administrator',
      action: requestDeletion,
    });
  }

  function handleSignOut(): Promise<boolean> {
    return runConfirmedAction({
      title: 'Sign out?',
      message: describeSignOut(syncStatus.unsyncedCount, runningTimer !== null),
      confirmLabel: 'Sign out',
      action: signOut,
    });
  }

  return (
    <Screen>
      <TitleHeader title="Settings" />
      <ScrollBody>
        <ProfileCard />
        <RowGroup>
          <ListRow
            icon={RefreshCw}
            label="Sync status"
            value={describeSyncStatus(syncStatus)}
            valueColor={syncStatus.unsyncedCount > 0 ? 'warning' : 'textSecondary'}
            onPress={() => navigation.navigate('SyncStatus')}
          />
          {backgroundService.isAvailable && <BackgroundConnectionRow />}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={KeyRound}
            label="Change password"
            onPress={() => openModal(<ChangePasswordSheet />)}
          />
          <ListRow
            icon={UserRoundX}
            label="Request data deletion"
            onPress={handleRequestDeletion}
          />
        </RowGroup>
        <Button label="Sign out" icon={LogOut} variant="destructive" onPress={handleSignOut} />
      </ScrollBody>
    </Screen>
  );
}
