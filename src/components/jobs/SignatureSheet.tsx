import type { ReactElement } from 'react';
import type { Signature } from '../../api/schema';
import { formatDateTime } from '../../utils/formatTime';
import { SignatureImage } from '../signature/SignatureImage';
import { BottomSheet, Button, FieldGrid, useCurrentModal, useOpenModal } from '../ui';
import { SignOffSheet } from './SignOffSheet';

interface Props {
  jobId: string;
  signature: Signature;
  isReadOnly: boolean;
}

export function SignatureSheet({ jobId, signature, isReadOnly }: Props): ReactElement {
  const openModal = useOpenModal();
  const { closeModal } = useCurrentModal();

  function replaceSignature(): void {
    closeModal();
    openModal(<SignOffSheet jobId={jobId} />);
  }

  return (
    <BottomSheet
      title="Customer sign-off"
      footer={
        !isReadOnly && <Button label="Sign again" variant="secondary" onPress={replaceSignature} />
      }
    >
      <SignatureImage path={signature.path} />
      <FieldGrid
        fields={[
          { label: 'Signed by', value: signature.signerName },
          { label: 'Time', value: formatDateTime(signature.signedAt) },
        ]}
      />
    </BottomSheet>
  );
}
