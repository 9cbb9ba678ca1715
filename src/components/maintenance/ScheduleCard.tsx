import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import type { PmSchedule } from '../../api/schema';
import { formatInterval, formatNextDue, getNextDue } from '../../domain/nextDue';
import { formatHours } from '../../domain/numbers';
import { useCompanyDate, useMachine, useTemplate, useUser } from '../../hooks';
import { formatDate } from '../../utils/formatTime';
import { MachineLabel } from '../jobs/MachineLabel';
import { SyncMarker } from '../sync';
import { AppText, Badge, Card, Divider, FieldGrid, IconLabel, WrapRow } from '../ui';
import { useScheduleOptions } from './useScheduleOptions';

interface Props {
  schedule: PmSchedule;
  /** Names the machine, for a list that covers several. */
  showsMachine?: boolean;
  footer: ReactNode;
}

export function ScheduleCard({ schedule, showsMachine, footer }: Props): ReactElement {
  const machine = useMachine(schedule.machineId);
  const template = useTemplate(schedule.templateId);
  const assignee = useUser(schedule.assigneeId);
  const companyDate = useCompanyDate();
  const includedNames = useScheduleOptions(schedule.machineId)
    .filter(option => schedule.includedScheduleIds.includes(option.value))
    .map(option => option.label);
  const nextDue = getNextDue(schedule, machine, companyDate);
  const { forecastDate } = nextDue;
  // Without an interval in hours, the baseline is only the reading when the schedule was added.
  const lastDoneHours = schedule.intervalHours === null ? null : schedule.lastDoneHours;
  const isActive = machine?.status !== 'retired';
  const isForecastFirst =
    forecastDate !== null && (schedule.nextDueDate === null || forecastDate < schedule.nextDueDate);

  return (
    <Card>
      <WrapRow isJustified>
        <AppText variant="heading">{template?.name}</AppText>
        {isActive && (
          <Badge label={formatNextDue(nextDue)} tone={nextDue.isDue ? 'danger' : 'neutral'} />
        )}
      </WrapRow>
      {showsMachine && machine && <MachineLabel machine={machine} />}
      <Divider />
      <FieldGrid
        fields={[
          { label: 'Every', value: formatInterval(schedule.intervalHours, schedule.intervalDays) },
          {
            label: 'Next due',
            value: formatMilestone(schedule.nextDueHours, schedule.nextDueDate, ' or '),
          },
          { label: 'Technician', value: assignee?.active ? assignee.name : 'Unassigned' },
          {
            label: 'Last done',
            value: formatMilestone(lastDoneHours, schedule.lastDoneAt, ' · '),
          },
        ]}
      />
      {isActive && isForecastFirst && (
        <IconLabel
          icon={TrendingUp}
          label={`Forecast ${formatDate(forecastDate)} at recent usage`}
        />
      )}
      {nextDue.isDue && schedule.postponedUntil && (
        <IconLabel
          icon={CalendarClock}
          label={`Postponed to ${formatDate(schedule.postponedUntil)}`}
        />
      )}
      {includedNames.length > 0 && (
        <IconLabel icon={Layers} label={`Includes ${includedNames.join(', ')}`} />
      )}
      <SyncMarker recordId={schedule.id} />
      {footer}
    </Card>
  );
}

/** Omits negative hours, which precede the installation of the current meter. */
function formatMilestone(hours: number | null, isoDate: string | null, separator: string): string {
  return [hours !== null && hours >= 0 && formatHours(hours), isoDate && formatDate(isoDate)]
    .filter(Boolean)
    .join(separator);
}
