import { Button, Group, Paper, Text } from '@mantine/core';
import { isBefore } from 'date-fns';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../../src/api/schema';
import { JobStatusBadge, RecordLink } from '../../../../components';
import { useCompany, useFormatters } from '../../../../hooks';
import { formatJobTitle } from '../../jobLabels';
import { PhoneStatus } from '../PhoneStatus';
import { UrgencyBadges } from '../UrgencyBadges';
import classes from './Board.module.css';

interface Props {
  job: JobSummary;
  now: number;
  onAssign(): void;
  onDragChange(job: JobSummary | null): void;
}

export function BoardCard({ job, now, onAssign, onDragChange }: Props): ReactNode {
  const { companyDate } = useCompany();
  const { formatInTimeZone } = useFormatters();
  const title = formatJobTitle(job);
  const assignLabel = job.assigneeId ? 'Reassign' : 'Assign';
  const due = job.dueAt ?? job.dueDate;
  const isOverdue = job.dueAt
    ? isBefore(job.dueAt, now)
    : job.dueDate !== null && job.dueDate < companyDate;

  return (
    <Paper
      component="article"
      aria-label={title}
      withBorder
      radius="md"
      px="xs"
      pt="xs"
      pb={6}
      className={classes.card}
      draggable
      onDragStart={() => onDragChange(job)}
      onDragEnd={() => onDragChange(null)}
    >
      <Group gap={6} justify="space-between" align="flex-start" wrap="nowrap" mb={4} fz="md">
        <RecordLink to={`/jobs/${job.id}`}>{title}</RecordLink>
        <JobStatusBadge status={job.status} />
      </Group>
      <Text lineClamp={1}>
        <b>{job.unitNumber}</b> {job.machineDescription}
      </Text>
      {job.type === 'call' && (
        <>
          <Text lineClamp={1}>{job.customerName}</Text>
          <Text c="dimmed" lineClamp={2}>
            {job.holdReason || job.title}
          </Text>
        </>
      )}
      <Group gap={6} my={6}>
        <UrgencyBadges job={job} />
        <Text size="xs" c={isOverdue ? 'red' : 'dimmed'} fw={isOverdue ? 700 : undefined}>
          {due
            ? `${isOverdue ? 'Overdue since' : 'Due'} ${formatInTimeZone(due, job.dueAt ? 'MMM d, h:mm a' : 'MMM d')}`
            : `Opened ${formatInTimeZone(job.createdAt, 'MMM d, h:mm a')}`}
        </Text>
      </Group>
      <Group gap={4} pt={6} wrap="nowrap" justify="space-between" className={classes.cardFooter}>
        <PhoneStatus job={job} />
        <Button
          variant={job.assigneeId ? 'subtle' : 'light'}
          size="compact-sm"
          flex={job.assigneeId ? 'none' : 1}
          px={4}
          aria-label={`${assignLabel} ${title}`}
          onClick={onAssign}
        >
          {assignLabel}
        </Button>
      </Group>
    </Paper>
  );
}
