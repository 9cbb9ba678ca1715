import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { ServiceCall } from '../../../api/schema';
import { SummaryRow } from '../../../components/jobs';
import { useOpenModal } from '../../../components/ui';
import { useJobPhotos, useSyncMarker } from '../../../hooks';
import { DamageSheet } from './DamageSheet';

interface Props {
  call: ServiceCall;
  isReadOnly: boolean;
}

export function DamageRow({ call, isReadOnly }: Props): ReactElement {
  const openModal = useOpenModal();
  const syncMarker = useSyncMarker(call.id, 'flagDamage');
  const hasPhotos = useJobPhotos(call).some(photo => photo.isDamage);
  const unflaggedValue = hasPhotos ? 'Not flagged' : 'None';
  const flaggedValue = call.damageReviewed ? 'Reviewed' : 'Flagged';

  function openSheet(): void {
    openModal(<DamageSheet call={call} isReadOnly={isReadOnly} />);
  }

  return (
    <SummaryRow
      icon={TriangleAlert}
      label="Customer damage"
      value={call.damageFlag ? flaggedValue : unflaggedValue}
      syncMarker={syncMarker}
      onPress={isReadOnly && !call.damageFlag && !hasPhotos ? undefined : openSheet}
    />
  );
}
