import type { ReactElement } from 'react';
import { formatJobReference, type Job } from '../../../domain/jobs';
import { Button, useOpenModal } from '../../ui';
import { AssignSheet } from './AssignSheet';

interface Props {
  job: Job;
  variant?: 'primary' | 'secondary';
}

export function AssignButton({ job, variant = 'secondary' }: Props): ReactElement {
  const openModal = useOpenModal();
  const label = job.assigneeId ? 'Reassign' : 'Assign';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${formatJobReference(job)}`}
      variant={variant}
      onPress={() => openModal(<AssignSheet job={job} />)}
    />
  );
}
