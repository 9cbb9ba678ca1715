import { Alert } from '@mantine/core';
import { Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../hooks';

interface Props {
  lastSyncedAt: string | null;
  /** What happens to work that the phone has not sent. */
  consequence: string;
}

export function LastSyncAlert({ lastSyncedAt, consequence }: Props): ReactNode {
  const { formatDateTime } = useFormatters();
  const icon = <Smartphone size={18} />;

  return lastSyncedAt === null ? (
    <Alert color="gray" icon={icon}>
      No phone has synced with this account.
    </Alert>
  ) : (
    <Alert color="yellow" icon={icon} title={`Phone last synced ${formatDateTime(lastSyncedAt)}`}>
      {consequence}
    </Alert>
  );
}
