import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks';
import { Banner } from '../ui';

export function ConnectivityBanner(): ReactElement | null {
  const { connectivity } = useSyncStatus();

  if (connectivity === 'online') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={connectivity === 'offline' ? 'You’re offline' : 'Can’t reach the server'}
      message="Your work is saved on this phone and sends when the connection is back."
    />
  );
}
