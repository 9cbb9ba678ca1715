import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { ServiceCall } from '../../../api/schema';
import {
  AssignmentCard,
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
import { BackHeader, RowGroup, Screen, ScrollBody } from '../../../components/ui';
import { formatJobReference } from '../../../domain/jobs';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser } from '../../../hooks';
import { useCallActions } from '../useCallActions';
import { CallActionBar } from './CallActionBar';
import { CustomerCard } from './CustomerCard';
import { DamageRow } from './DamageRow';
import { DispatcherActions } from './DispatcherActions';
import { FindingsCard } from './FindingsCard';

export function CallDetail({
  job: call,
  isRemoved,
  isReadOnly,
}: LoadedJob<ServiceCall>): ReactElement {
  const user = useCurrentUser();
  const findingsInputRef = useRef<TextInput>(null);
  const [isFindingsRequired, setIsFindingsRequired] = useState(false);
  const actions = useCallActions(call, requestFindings);

  function requestFindings(): void {
    setIsFindingsRequired(true);
    findingsInputRef.current?.focus();
  }

  return (
    <Screen>
      <BackHeader
        title={formatJobReference(call)}
        trailing={<StatusBadge status={call.status} />}
      />
      <ScrollBody>
        <JobBanners job={call} isRemoved={isRemoved} />
        {isDispatcher(user) && <AssignmentCard job={call} />}
        <LaborTimerCard job={call} isReadOnly={isReadOnly} />
        <MachineCard machineId={call.machineId} />
        <CustomerCard call={call} />
        <JobNotes job={call} />
        <FindingsCard
          jobId={call.id}
          inputRef={findingsInputRef}
          isRequired={isFindingsRequired}
          isReadOnly={isReadOnly}
        />
        <RowGroup>
          <MeterRow job={call} isReadOnly={isReadOnly} />
          <PartsRow job={call} isReadOnly={isReadOnly} />
          <PhotosRow job={call} isReadOnly={isReadOnly} />
          <DamageRow call={call} isReadOnly={isReadOnly} />
          <LaborRow job={call} />
          <SignOffRow job={call} isReadOnly={isReadOnly} />
        </RowGroup>
        {isDispatcher(user) && !isReadOnly && <DispatcherActions call={call} actions={actions} />}
      </ScrollBody>
      <CallActionBar call={call} actions={actions} isReadOnly={isReadOnly} />
    </Screen>
  );
}
