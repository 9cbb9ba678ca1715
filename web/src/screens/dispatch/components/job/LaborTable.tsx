import { Badge, Text } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobDetail, LaborEntry } from '../../../../../../src/api/schema';
import { formatMinutes } from '../../../../../../src/domain/formatMinutes';
import { sumLaborMinutes } from '../../../../../../src/domain/labor';
import { formatDecimal } from '../../../../../../src/domain/numbers';
import { DialogButton, LocalTable, type Column } from '../../../../components';
import { getJobRecord } from '../../jobDetail';
import { LaborDialog } from '../dialogs/LaborDialog';
import { LaborActions } from './LaborActions';

interface Props {
  detail: JobDetail;
}

export function LaborTable({ detail }: Props): ReactNode {
  const { laborEntries } = getJobRecord(detail);

  return (
    <LocalTable
      title="Labor"
      columns={buildColumns(detail)}
      rows={laborEntries}
      emptyMessage="No time recorded."
      actions={
        !detail.isInvoiced && (
          <DialogButton label="Add labor" leftSection={<Plus size={16} />}>
            {onClose => <LaborDialog job={detail.summary} onClose={onClose} />}
          </DialogButton>
        )
      }
      footer={
        laborEntries.length > 1 && (
          <Text fw={700}>Total {formatMinutes(sumLaborMinutes(laborEntries))}</Text>
        )
      }
    />
  );
}

function buildColumns({ summary, userNames, isInvoiced }: JobDetail): Column<LaborEntry>[] {
  const columns: Column<LaborEntry>[] = [
    { header: 'Technician', getValue: entry => userNames[entry.userId] },
    { header: 'Start', format: 'dateTime', getValue: entry => entry.startAt },
    { header: 'End', format: 'dateTime', visibility: 'wide', getValue: entry => entry.endAt },
    {
      header: 'Minutes',
      format: 'number',
      getValue: entry => entry.minutes,
      render: entry => (entry.endAt ? formatDecimal(entry.minutes) : <Badge>Running</Badge>),
    },
  ];
  return isInvoiced
    ? columns
    : [
        ...columns,
        { header: 'Actions', render: entry => <LaborActions job={summary} entry={entry} /> },
      ];
}
