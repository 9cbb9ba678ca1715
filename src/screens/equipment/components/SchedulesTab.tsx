import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { ScheduleCard } from '../../../components/maintenance/ScheduleCard';
import { ActionBar, Button, CardList, EmptyState } from '../../../components/ui';
import { sortByKey } from '../../../domain/ordering';
import { isDispatcher } from '../../../domain/roles';
import { estimateDaysUntilDue, indexCoveringJobs } from '../../../domain/schedules';
import { useCompanyDate, useCurrentUser, useOpenJobs, useSchedules } from '../../../hooks';
import { ScheduleActions } from './ScheduleActions';

interface Props {
  machine: Machine;
}

export function SchedulesTab({ machine }: Props): ReactElement {
  const navigation = useNavigation();
  const canEdit = isDispatcher(useCurrentUser()) && machine.status !== 'retired';
  const schedules = useSchedules(machine.id);
  const companyDate = useCompanyDate();
  const coveringJobs = indexCoveringJobs(schedules, useOpenJobs().pmJobs);

  return (
    <>
      <CardList
        data={sortByKey(schedules, schedule =>
          estimateDaysUntilDue(schedule, machine, companyDate),
        )}
        renderItem={({ item }) => (
          <ScheduleCard
            schedule={item}
            footer={
              <ScheduleActions
                schedule={item}
                coveringJob={coveringJobs[item.id]}
                canEdit={canEdit}
              />
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarClock}
            title="No PM schedules"
            message={
              canEdit
                ? 'Add a schedule, and its PM jobs are created when they come due.'
                : 'This machine has no planned maintenance.'
            }
          />
        }
      />
      {canEdit && (
        <ActionBar>
          <Button
            label="Templates"
            variant="secondary"
            onPress={() => navigation.navigate('Templates')}
          />
          <Button
            label="Add schedule"
            onPress={() => navigation.navigate('ScheduleForm', { machineId: machine.id })}
          />
        </ActionBar>
      )}
    </>
  );
}
