import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import type { PhoneOperationName } from '../../domain/applyOperation';
import { useSyncMarker } from '../../hooks';
import { IconLabel } from '../ui';

interface Props {
  recordId: string;
  operationName?: PhoneOperationName;
  pendingLabel?: string;
}

/** Renders nothing once the record's changes have reached the server. */
export function SyncMarker({
  recordId,
  operationName,
  pendingLabel = 'Pending',
}: Props): ReactElement | null {
  const marker = useSyncMarker(recordId, operationName);

  if (marker === 'failed') {
    return <IconLabel icon={CircleAlert} tone="danger" label="Not sent. See Sync Status" />;
  }
  return marker && <IconLabel icon={CloudUpload} tone="warning" label={pendingLabel} />;
}
