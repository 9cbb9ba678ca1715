import type { ReactNode } from 'react';
import { DialogButton } from '../../../components';
import { useOperation } from '../../../hooks';
import { VoidDialog } from './VoidDialog';

interface Props {
  paymentId: string;
}

export function VoidPaymentButton({ paymentId }: Props): ReactNode {
  const voidPayment = useOperation('voidPayment');

  return (
    <DialogButton label="Void" size="compact-sm">
      {onClose => (
        <VoidDialog
          documentName="payment"
          consequence="The whole payment is reversed as of today, on every invoice that it paid."
          onVoid={reason =>
            voidPayment.send({ paymentId, reason }, { successMessage: 'Payment voided' })
          }
          onClose={onClose}
        />
      )}
    </DialogButton>
  );
}
