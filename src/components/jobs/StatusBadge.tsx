import type { ReactElement } from 'react';
import type { JobStatus } from '../../api/schema';
import { JOB_STATUS_LABELS } from '../../domain/labels';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

const STATUS_TONES: Record<JobStatus, Tone> = {
  new: 'neutral',
  assigned: 'neutral',
  due: 'neutral',
  in_progress: 'primary',
  on_hold: 'warning',
  completed: 'success',
  cancelled: 'neutral',
};

interface Props {
  status: JobStatus;
}

export function StatusBadge({ status }: Props): ReactElement {
  return <Badge label={JOB_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
