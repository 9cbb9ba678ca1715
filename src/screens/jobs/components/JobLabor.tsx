import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { LaborEntry } from '../../../api/schema';
import type { LoadedJob } from '../../../components/jobs';
import {
  ActionBar,
  AppText,
  BackHeader,
  Button,
  EmptyState,
  RowGroup,
  Screen,
  ScrollBody,
  useOpenModal,
} from '../../../components/ui';
import { formatMinutes } from '../../../domain/formatMinutes';
import { sumLaborMinutes } from '../../../domain/labor';
import { canCorrectLaborEntry } from '../../../domain/laborEntryRules';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser } from '../../../hooks';
import { LaborEntryRow } from './LaborEntryRow';
import { LaborEntrySheet } from './LaborEntrySheet';

export function JobLabor({ job, isReadOnly }: LoadedJob): ReactElement {
  const user = useCurrentUser();
  const openModal = useOpenModal();
  const canEdit = !isReadOnly || isDispatcher(user);

  function openSheet(entry?: LaborEntry): void {
    openModal(<LaborEntrySheet job={job} entry={entry} />);
  }

  return (
    <Screen>
      <BackHeader title="Labor" />
      <ScrollBody>
        {job.laborEntries.length === 0 ? (
          <EmptyState
            icon={Clock}
            title="No labor yet"
            message="Time from the timer and time added by hand are listed here."
          />
        ) : (
          <>
            <AppText variant="detail" color="textSecondary">
              {formatMinutes(sumLaborMinutes(job.laborEntries))} logged
            </AppText>
            <RowGroup>
              {job.laborEntries.map(entry => (
                <LaborEntryRow
                  key={entry.id}
                  entry={entry}
                  onPress={
                    canEdit && canCorrectLaborEntry(entry, user)
                      ? () => openSheet(entry)
                      : undefined
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
      {canEdit && (
        <ActionBar>
          <Button label="Add time" icon={Plus} onPress={() => openSheet()} />
        </ActionBar>
      )}
    </Screen>
  );
}
