import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../../components/ui';
import { useNotificationPermission } from '../../../hooks';

export function NotificationBanner(): ReactElement | null {
  const permission = useNotificationPermission();

  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="New work still appears here, but your phone won’t alert you."
      action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
    />
  );
}
