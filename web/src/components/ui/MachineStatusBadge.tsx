import { Badge, type MantineColor } from '@mantine/core';
import type { ReactNode } from 'react';
import type { MachineStatus } from '../../../../src/api/schema';
import { MACHINE_STATUS_LABELS } from '../../../../src/domain/labels';

const STATUS_COLORS: Record<MachineStatus, MantineColor> = {
  in_service: 'green',
  down: 'red',
  retired: 'gray',
};

interface Props {
  status: MachineStatus;
}

export function MachineStatusBadge({ status }: Props): ReactNode {
  return <Badge color={STATUS_COLORS[status]}>{MACHINE_STATUS_LABELS[status]}</Badge>;
}
