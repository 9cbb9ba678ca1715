import type { ReactElement } from 'react';
import type { Priority } from '../../api/schema';
import { PRIORITY_LABELS } from '../../domain/labels';
import { Badge } from '../ui';

interface Props {
  priority: Priority;
}

/** Normal priority has no badge, so that the exceptions stand out. */
export function PriorityBadge({ priority }: Props): ReactElement | null {
  if (priority === 'normal') {
    return null;
  }
  return (
    <Badge label={PRIORITY_LABELS[priority]} tone={priority === 'urgent' ? 'danger' : 'neutral'} />
  );
}
