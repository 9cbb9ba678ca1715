import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ScheduleOverview } from '../../../../../src/api/schema';
import { formatNextDue, getNextDue } from '../../../../../src/domain/nextDue';
import { useFormatters } from '../../../hooks';
import { CaptionedCell } from './CaptionedCell';

interface Props {
  overview: ScheduleOverview;
}

export function NextDueCell({ overview }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const { schedule, companyDate, expectedDate } = overview;
  const nextDue = getNextDue(schedule, overview, companyDate);

  function getCaption(): string {
    if (nextDue.isDue) {
      return schedule.postponedUntil ? `Postponed to ${formatDate(schedule.postponedUntil)}` : '';
    }
    if (expectedDate === null) {
      return '';
    }
    return `${expectedDate === schedule.nextDueDate ? 'On' : 'Forecast'} ${formatDate(expectedDate)}`;
  }

  return (
    <CaptionedCell caption={getCaption()}>
      <Text span inherit {...(nextDue.isDue && { c: 'red', fw: 700 })}>
        {formatNextDue(nextDue)}
      </Text>
    </CaptionedCell>
  );
}
