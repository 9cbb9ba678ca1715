import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { PmJob } from '../../../api/schema';
import { Banner } from '../../../components/ui';
import {
  formatFailedItems,
  isChecklistComplete,
  listFailedItems,
  needsFollowUpCall,
} from '../../../domain/checklists';
import { formatCount } from '../../../utils/formatCount';
import { getFollowUpCallParams } from '../followUpCall';

interface Props {
  job: PmJob;
}

export function FollowUpBanner({ job }: Props): ReactElement | null {
  const navigation = useNavigation();

  if (job.followUpCallIds.length > 0) {
    return <Banner tone="primary" icon={CircleCheck} title="Follow-up call created" />;
  }
  // A call copies the failed items once, so it is offered only when all of them are known.
  if (!isChecklistComplete(job) || !needsFollowUpCall(job)) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={`${formatCount(listFailedItems(job).length, 'item')} failed`}
      message={formatFailedItems(job)}
      action={{
        label: 'Create follow-up call',
        onPress: () => navigation.navigate('NewCall', getFollowUpCallParams(job)),
      }}
    />
  );
}
