import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useSyncMarker } from '../../../hooks';
import { useOpenModal } from '../../ui';
import { SignatureSheet } from '../SignatureSheet';
import { SignOffSheet } from '../SignOffSheet';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

export function SignOffRow({ job, isReadOnly }: JobRowProps): ReactElement {
  const openModal = useOpenModal();
  const syncMarker = useSyncMarker(job.id, 'signJob');
  const { signature } = job;
  const emptyValue = isReadOnly ? 'None' : 'Optional';

  function openSheet(): void {
    openModal(
      signature ? (
        <SignatureSheet jobId={job.id} signature={signature} isReadOnly={isReadOnly} />
      ) : (
        <SignOffSheet jobId={job.id} />
      ),
    );
  }

  return (
    <SummaryRow
      icon={Signature}
      label="Customer sign-off"
      value={signature ? 'Signed' : emptyValue}
      syncMarker={syncMarker}
      onPress={isReadOnly && !signature ? undefined : openSheet}
    />
  );
}
