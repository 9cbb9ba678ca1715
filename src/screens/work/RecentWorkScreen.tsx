import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { JobCard } from '../../components/jobs';
import { BackHeader, CardList, EmptyState, Screen } from '../../components/ui';
import { useClosedJobs } from '../../hooks';

export function RecentWorkScreen(): ReactElement {
  const closedJobs = useClosedJobs();

  return (
    <Screen>
      <BackHeader title="Recently Closed" />
      <CardList
        data={closedJobs}
        renderItem={({ item }) => <JobCard job={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            title="Nothing closed recently"
            message="Older work is in each machine’s service history."
          />
        }
      />
    </Screen>
  );
}
