import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobSummary, LaborEntry } from '../../../../../../src/api/schema';
import { formatMinutes } from '../../../../../../src/domain/formatMinutes';
import { ConfirmationDialog } from '../../../../components';
import { useOperation } from '../../../../hooks';
import { LaborDialog } from '../dialogs/LaborDialog';

interface Props {
  job: JobSummary;
  entry: LaborEntry;
}

export function LaborActions({ job, entry }: Props): ReactNode {
  const [isCorrecting, correctDialog] = useDisclosure();
  const [isRemoving, removeDialog] = useDisclosure();
  const stopTimer = useOperation('stopTimer');
  const removeLaborEntry = useOperation('removeLaborEntry');
  const payload = { jobId: job.id, laborEntryId: entry.id };

  if (!entry.endAt) {
    return (
      <Button
        variant="light"
        size="compact-sm"
        aria-label="Stop timer"
        loading={stopTimer.isPending}
        onClick={() =>
          stopTimer.trySend(
            { ...payload, startAt: entry.startAt },
            { baseVersion: job.version, successMessage: 'Timer stopped' },
          )
        }
      >
        Stop
      </Button>
    );
  }
  return (
    <Group gap={0} justify="flex-end" wrap="nowrap">
      <ActionIcon
        variant="subtle"
        color="gray"
        aria-label="Correct labor"
        onClick={correctDialog.open}
      >
        <Pencil size={16} />
      </ActionIcon>
      <ActionIcon
        variant="subtle"
        color="gray"
        aria-label="Remove labor"
        onClick={removeDialog.open}
      >
        <Trash2 size={16} />
      </ActionIcon>
      {isCorrecting && <LaborDialog job={job} entry={entry} onClose={correctDialog.close} />}
      {isRemoving && (
        <ConfirmationDialog
          title="Remove this labor?"
          submitLabel="Remove"
          isDestructive
          onSubmit={() =>
            removeLaborEntry.send(payload, {
              baseVersion: job.version,
              successMessage: 'Labor removed',
            })
          }
          onClose={removeDialog.close}
        >
          <Text>{formatMinutes(entry.minutes)} will be taken off this job.</Text>
        </ConfirmationDialog>
      )}
    </Group>
  );
}
