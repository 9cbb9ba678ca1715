import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks';
import { Badge, Touchable } from '../ui';

export function UnsyncedBadge(): ReactElement | null {
  const navigation = useNavigation();
  const { unsyncedCount, failedCount } = useSyncStatus();

  if (unsyncedCount === 0) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint="Opens Sync Status"
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.button}
    >
      <Badge
        label={`${unsyncedCount} unsynced`}
        tone={failedCount > 0 ? 'danger' : 'warning'}
        icon={failedCount > 0 ? CircleAlert : CloudOff}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
