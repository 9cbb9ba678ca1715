import { Checkbox, ScrollArea, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useSet } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { Account } from '../../../../../src/api/schema';
import { MAX_PAGE_SIZE } from '../../../api/requests';
import { FormDialog, QueryView, TechnicianPicker } from '../../../components';
import { useApiQuery, useOperation } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { showSuccessToast } from '../../../utils/toasts';
import { formatJobTitle } from '../../dispatch/jobLabels';

interface Props {
  account: Account;
  onClose(): void;
}

interface Values {
  assigneeId: string | null;
}

export function ReassignWorkDialog({ account, onClose }: Props): ReactNode {
  const jobsQuery = useApiQuery('/jobs', {
    query: { assigneeId: account.id, status: 'open', pageSize: MAX_PAGE_SIZE },
  });
  const assignJob = useOperation('assignJob');
  const excludedJobIds = useSet<string>();
  const form = useForm<Values>({
    initialValues: { assigneeId: null },
    validate: { assigneeId: id => (id === account.id ? 'Choose someone else.' : null) },
  });

  async function reassignJobs({ assigneeId }: Values): Promise<void> {
    const jobs = jobsQuery.data?.items.filter(job => !excludedJobIds.has(job.id)) ?? [];
    for (const job of jobs) {
      await assignJob.send({ jobId: job.id, assigneeId }, { baseVersion: job.version });
    }
    showSuccessToast(`${formatCount(jobs.length, 'job')} reassigned`);
  }

  return (
    <FormDialog
      title={`Reassign ${account.name}’s open work`}
      size="lg"
      submitLabel="Reassign"
      form={form}
      onSubmit={reassignJobs}
      onClose={onClose}
    >
      <Text>Uncheck a job to decide later, on the dispatch board.</Text>
      <QueryView query={jobsQuery}>
        {({ items }) => (
          <ScrollArea.Autosize mah={300} type="auto">
            <Stack gap="xs" p={4}>
              {items.map(job => (
                <Checkbox
                  key={job.id}
                  label={`${formatJobTitle(job)} · ${job.unitNumber} · ${job.machineDescription}`}
                  description={job.type === 'call' && job.title}
                  checked={!excludedJobIds.has(job.id)}
                  onChange={event =>
                    event.currentTarget.checked
                      ? excludedJobIds.delete(job.id)
                      : excludedJobIds.add(job.id)
                  }
                />
              ))}
            </Stack>
          </ScrollArea.Autosize>
        )}
      </QueryView>
      <TechnicianPicker
        label="Reassign to"
        required
        data-autofocus
        {...form.getInputProps('assigneeId')}
      />
    </FormDialog>
  );
}
