import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../../src/api/schema';
import { Section } from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { PhoneStatus } from '../PhoneStatus';

interface Props {
  job: JobSummary;
}

export function AssignmentSection({ job }: Props): ReactNode {
  const { formatDateTime } = useFormatters();
  const events = Object.entries({
    Opened: job.createdAt,
    Assigned: job.assignedAt,
    Started: job.startedAt,
    Closed: job.closedAt,
  })
    .flatMap(([label, instant]) => (instant ? { label, instant } : []))
    .sort((first, second) => Date.parse(first.instant) - Date.parse(second.instant));

  return (
    <Section title="Technician">
      <Group justify="space-between" gap={4} mb="xs">
        <Text fw={700}>{job.assigneeName || 'Unassigned'}</Text>
        <PhoneStatus job={job} />
      </Group>
      {events.map(({ label, instant }) => (
        <Group key={label} justify="space-between" gap={4} mt={2}>
          <Text c="dimmed">{label}</Text>
          <Text>{formatDateTime(instant)}</Text>
        </Group>
      ))}
    </Section>
  );
}
