import type { ReactElement } from 'react';
import type { Machine } from '../../api/schema';
import { AppText } from '../ui';

interface Props {
  machine: Machine;
}

export function MachineLabel({ machine }: Props): ReactElement {
  return (
    <AppText numberOfLines={2}>
      <AppText variant="bodyStrong">{machine.unitNumber}</AppText> {machine.description}
    </AppText>
  );
}
