import { Badge, Group, Stack, Text, type MantineColor } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ChecklistAnswer, JobDetail, PmJob } from '../../../../../../src/api/schema';
import { CHECKLIST_ANSWER_LABELS } from '../../../../../../src/domain/labels';
import { formatHours } from '../../../../../../src/domain/numbers';
import { Section } from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { formatCount } from '../../../../utils/formatters';
import { UserText } from '../UserText';
import { FollowUpActions } from './FollowUpActions';
import { JobPhotos } from './JobPhotos';

const ANSWER_COLORS: Record<ChecklistAnswer, MantineColor> = {
  pass: 'green',
  fail: 'red',
  na: 'gray',
};

interface Props {
  pmJob: PmJob;
  detail: JobDetail;
}

export function ChecklistSection({ pmJob, detail }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const answeredCount = pmJob.checklist.filter(item => item.result).length;
  const summaryParts = [
    `${answeredCount} of ${formatCount(pmJob.checklist.length, 'item')} answered`,
    pmJob.dueHours !== null && `Due at ${formatHours(pmJob.dueHours)}`,
    pmJob.dueDate && `Due by ${formatDate(pmJob.dueDate)}`,
  ];

  return (
    <Section title="Checklist" actions={<FollowUpActions pmJob={pmJob} owner={detail.customer} />}>
      <Text c="dimmed" mb="sm">
        {summaryParts.filter(Boolean).join(' · ')}
      </Text>
      <Stack component="ul" gap="sm" m={0} p={0}>
        {pmJob.checklist.map(item => (
          <Group key={item.id} component="li" gap="sm" align="flex-start" wrap="nowrap">
            <Badge
              w={60}
              variant={item.result ? 'light' : 'default'}
              color={item.result ? ANSWER_COLORS[item.result] : undefined}
            >
              {item.result ? CHECKLIST_ANSWER_LABELS[item.result] : 'To do'}
            </Badge>
            <Stack gap={4}>
              <UserText>
                <b>{item.text}</b>
                {item.adHoc && ' (added on the job)'}
              </UserText>
              {item.note && <UserText>{item.note}</UserText>}
              <JobPhotos
                photos={pmJob.photos.filter(photo => photo.checklistItemId === item.id)}
                userNames={detail.userNames}
              />
            </Stack>
          </Group>
        ))}
      </Stack>
    </Section>
  );
}
