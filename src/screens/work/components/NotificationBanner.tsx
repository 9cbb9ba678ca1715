import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/ui';
import { useNotificationPermission, useServices } from '../../../hooks';

export function NotificationBanner(): ReactElement | null {
  const permission = useNotificationPermission();
  const { openSystemSettings } = useServices();

  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="New work still appears here, but your phone won’t alert you."
      action={{ label: 'Open Settings', onPress: openSystemSettings }}
    />
  );
}
