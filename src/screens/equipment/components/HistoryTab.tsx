import Building from 'lucide-react-native/icons/building';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { MachineFields } from '../../../components/jobs';
import { SyncMarker } from '../../../components/sync';
import { AppText, Card, Divider, EmptyState, IconLabel } from '../../../components/ui';
import { useCustomer, useMachineHistory } from '../../../hooks';
import { HistoryEntryCard } from './HistoryEntryCard';
import { MachineActionBar } from './MachineActionBar';
import { PagedList } from './PagedList';

interface Props {
  machine: Machine;
}

export function HistoryTab({ machine }: Props): ReactElement {
  const { jobs, ...paging } = useMachineHistory(machine.id);
  const owner = useCustomer(machine.ownerCustomerId);

  return (
    <>
      <PagedList
        items={jobs}
        paging={paging}
        renderItem={job => <HistoryEntryCard job={job} />}
        header={
          <>
            <Card>
              {machine.description !== '' && (
                <AppText variant="heading">{machine.description}</AppText>
              )}
              <IconLabel icon={Building} label={`Owned by ${owner?.name ?? 'the shop'}`} />
              <Divider />
              <MachineFields machine={machine} />
              <SyncMarker recordId={machine.id} />
            </Card>
            {jobs.length > 0 && (
              <AppText role="heading" variant="bodyStrong">
                Service history
              </AppText>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={Wrench}
            title="No service history"
            message="Calls and PM jobs on this machine appear here, newest first."
          />
        }
      />
      <MachineActionBar machine={machine} />
    </>
  );
}
