import type { ReactElement } from 'react';
import type { MachineStatus } from '../../../api/schema';
import { Badge } from '../../../components/ui';
import { MACHINE_STATUS_LABELS } from '../../../domain/labels';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<MachineStatus, Tone> = {
  in_service: 'success',
  down: 'danger',
  retired: 'neutral',
};

interface Props {
  status: MachineStatus;
}

export function MachineStatusBadge({ status }: Props): ReactElement {
  return <Badge label={MACHINE_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
