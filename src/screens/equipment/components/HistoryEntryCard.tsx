import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StatusBadge } from '../../../components/jobs';
import {
  AppText,
  Card,
  Divider,
  IconLabel,
  Touchable,
  useOpenModal,
  WrapRow,
} from '../../../components/ui';
import { listFailedItems } from '../../../domain/checklists';
import { formatJobReference, type Job } from '../../../domain/jobs';
import { formatCount } from '../../../utils/formatCount';
import { HistoryEntryFields } from './HistoryEntryFields';
import { HistoryEntrySheet } from './HistoryEntrySheet';

interface Props {
  job: Job;
}

export const HistoryEntryCard = memo(function HistoryEntryCardContent({
  job,
}: Props): ReactElement {
  const openModal = useOpenModal();
  const failedCount = job.type === 'pm' ? listFailedItems(job).length : 0;

  return (
    <Touchable onPress={() => openModal(<HistoryEntrySheet job={job} />)}>
      <Card>
        <WrapRow isJustified>
          <AppText variant="heading">{formatJobReference(job)}</AppText>
          <StatusBadge status={job.status} />
        </WrapRow>
        {job.type === 'call' && <AppText numberOfLines={2}>{job.complaint}</AppText>}
        {job.type === 'call' && job.findings !== '' && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {job.findings}
          </AppText>
        )}
        {failedCount > 0 && (
          <IconLabel
            icon={TriangleAlert}
            tone="danger"
            label={`${formatCount(failedCount, 'item')} failed`}
          />
        )}
        <Divider />
        <HistoryEntryFields job={job} />
      </Card>
    </Touchable>
  );
});
