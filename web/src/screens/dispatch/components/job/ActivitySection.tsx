import { Badge, Button, Group, Text, Timeline } from '@mantine/core';
import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import { useState, type ReactNode } from 'react';
import type { ChecklistResult, JobActivity } from '../../../../../../src/api/schema';
import { QueryView, Section } from '../../../../components';
import { useApiQuery, useFormatters } from '../../../../hooks';
import { describeActivity } from '../../describeActivity';
import { UserText } from '../UserText';
import classes from './ActivitySection.module.css';

const ITEMS_PER_STEP = 20;
/** A shorter delay between an action and its arrival is ordinary syncing. */
const LATE_SYNC_MINUTES = 15;

interface Props {
  jobId: string;
  checklist: ChecklistResult[];
}

export function ActivitySection({ jobId, checklist }: Props): ReactNode {
  const { formatDateTime } = useFormatters();
  const [pageSize, setPageSize] = useState(ITEMS_PER_STEP);
  const activityQuery = useApiQuery('/jobs/{id}/activity', {
    id: jobId,
    query: { pageSize },
    keepsPreviousData: true,
  });

  function renderItem(activity: JobActivity): ReactNode {
    const { title, detail } = describeActivity(activity, checklist);
    const { performedAt, receivedAt } = activity;
    return (
      <Timeline.Item key={activity.id}>
        <Group gap="xs">
          <Text fw={700} lh={1}>
            {title}
          </Text>
          {activity.isConflict && <Badge color="yellow">Not applied</Badge>}
        </Group>
        {detail && <UserText lineClamp={3}>{detail}</UserText>}
        <Text size="xs" c="dimmed">
          {activity.userName} · {formatDateTime(performedAt)}
          {differenceInMinutes(receivedAt, performedAt) >= LATE_SYNC_MINUTES &&
            ` · synced ${formatDistanceStrict(receivedAt, performedAt)} later`}
        </Text>
      </Timeline.Item>
    );
  }

  return (
    <Section title="Activity">
      <QueryView query={activityQuery}>
        {({ items, totalCount }) => (
          <>
            {totalCount === 0 && <Text c="dimmed">Nobody has worked on this job yet.</Text>}
            <Timeline className={classes.timeline} bulletSize={12} lineWidth={2}>
              {items.map(renderItem)}
            </Timeline>
            {totalCount > items.length && (
              <Button
                variant="subtle"
                size="compact-sm"
                onClick={() => setPageSize(pageSize + ITEMS_PER_STEP)}
              >
                Show earlier activity
              </Button>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
