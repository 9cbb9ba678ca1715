import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { ScheduleCard } from '../../components/maintenance/ScheduleCard';
import { StartServiceButton } from '../../components/maintenance/StartServiceButton';
import { AppText, BackHeader, CardList, EmptyState, Screen } from '../../components/ui';
import { DUE_SOON_DAYS } from '../../domain/schedules';
import { useSchedulesDueSoon } from '../../hooks';
import { formatCount } from '../../utils/formatCount';

export function DueSoonScreen(): ReactElement {
  const schedules = useSchedulesDueSoon();
  return (
    <Screen>
      <BackHeader title="Due Soon" />
      <CardList
        data={schedules}
        renderItem={({ item }) => (
          <ScheduleCard
            schedule={item}
            showsMachine
            footer={<StartServiceButton schedule={item} />}
          />
        )}
        ListHeaderComponent={
          <AppText variant="detail" color="textSecondary">
            {formatCount(schedules.length, 'service')} expected within {DUE_SOON_DAYS} days
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CalendarCheck}
            title="Nothing due soon"
            message="You can start any service early from its machine’s schedules."
          />
        }
      />
    </Screen>
  );
}
