import type { UseFormReturnType } from '@mantine/form';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { MachineDetail } from '../../../../src/api/schema';
import { useApiQuery } from '../../hooks';
import type { CallValues } from './callValues';

/** Keeps a new call's customer equal to its machine's owner, until the user enters another. */
export function useOwnerAsCustomer(form: UseFormReturnType<CallValues>): void {
  const { machineId } = form.values;
  const suggestedNameRef = useRef('');
  const { data: detail } = useApiQuery('/machines/{id}', {
    id: machineId ?? '',
    enabled: machineId !== null,
  });

  const suggestOwner = useEffectEvent(({ machine, ownerName }: MachineDetail) => {
    const { customerName } = form.values;
    if (customerName === suggestedNameRef.current && customerName !== ownerName) {
      suggestedNameRef.current = ownerName;
      form.setValues({
        customerId: machine.ownerCustomerId,
        customerName: ownerName,
        customerSiteId: null,
      });
    }
  });

  useEffect(() => {
    if (detail) {
      suggestOwner(detail);
    }
  }, [detail]);
}
