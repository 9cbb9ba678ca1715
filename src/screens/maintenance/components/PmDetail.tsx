import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import type { PmJob } from '../../../api/schema';
import {
  AssignmentCard,
  CancelJobSheet,
  JobBanners,
  JobNotes,
  LaborRow,
  LaborTimerCard,
  MachineCard,
  MeterRow,
  PartsRow,
  PhotosRow,
  SignOffRow,
  StatusBadge,
  type LoadedJob,
} from '../../../components/jobs';
import {
  BackHeader,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  useOpenModal,
} from '../../../components/ui';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser } from '../../../hooks';
import { Checklist } from './Checklist';
import { ChecklistProgress } from './ChecklistProgress';
import { FollowUpBanner } from './FollowUpBanner';
import { PmActionBar } from './PmActionBar';

export function PmDetail({ job, isRemoved, isReadOnly }: LoadedJob<PmJob>): ReactElement {
  const canDispatch = isDispatcher(useCurrentUser());
  const openModal = useOpenModal();

  return (
    <Screen>
      <BackHeader title={job.name} trailing={<StatusBadge status={job.status} />} />
      <ScrollBody>
        <JobBanners job={job} isRemoved={isRemoved} />
        {canDispatch && <AssignmentCard job={job} />}
        <LaborTimerCard job={job} isReadOnly={isReadOnly} />
        <MachineCard machineId={job.machineId} footer={<ChecklistProgress job={job} />} />
        <JobNotes job={job} />
        <Checklist job={job} isReadOnly={isReadOnly} />
        {!isRemoved && <FollowUpBanner job={job} />}
        <RowGroup>
          <MeterRow job={job} isReadOnly={isReadOnly} />
          <PartsRow job={job} isReadOnly={isReadOnly} />
          <PhotosRow job={job} isReadOnly={isReadOnly} />
          <LaborRow job={job} />
          <SignOffRow job={job} isReadOnly={isReadOnly} />
        </RowGroup>
        {canDispatch && !isReadOnly && (
          <RowGroup>
            <ListRow
              icon={Ban}
              label="Cancel PM job"
              onPress={() => openModal(<CancelJobSheet job={job} />)}
            />
          </RowGroup>
        )}
      </ScrollBody>
      {!isReadOnly && <PmActionBar job={job} canAssign={canDispatch} />}
    </Screen>
  );
}
