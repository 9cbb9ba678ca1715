import { ActionIcon, Text } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { JobDetail, PartUsage } from '../../../../../../src/api/schema';
import { formatDecimal } from '../../../../../../src/domain/numbers';
import { ConfirmationDialog, DialogButton, LocalTable, type Column } from '../../../../components';
import { useOperation } from '../../../../hooks';
import { getJobRecord } from '../../jobDetail';
import { PartDialog } from '../dialogs/PartDialog';

interface Props {
  detail: JobDetail;
}

export function PartsTable({ detail }: Props): ReactNode {
  const { summary: job } = detail;
  const [partToRemove, setPartToRemove] = useState<PartUsage | null>(null);
  const removePart = useOperation('removePart');

  return (
    <>
      <LocalTable
        title="Parts and fluids"
        columns={buildColumns(detail, setPartToRemove)}
        rows={getJobRecord(detail).parts}
        emptyMessage="No parts used."
        actions={
          !detail.isInvoiced && (
            <DialogButton label="Add part" leftSection={<Plus size={16} />}>
              {onClose => <PartDialog job={job} onClose={onClose} />}
            </DialogButton>
          )
        }
      />
      {partToRemove && (
        <ConfirmationDialog
          title={`Remove ${partToRemove.name}?`}
          submitLabel="Remove"
          isDestructive
          onSubmit={() =>
            removePart.send(
              { jobId: job.id, partId: partToRemove.id },
              { baseVersion: job.version, successMessage: 'Part removed' },
            )
          }
          onClose={() => setPartToRemove(null)}
        >
          <Text>
            It will be taken off this job{partToRemove.catalogPartId && ' and returned to stock'}.
          </Text>
        </ConfirmationDialog>
      )}
    </>
  );
}

function buildColumns(
  { userNames, isInvoiced }: JobDetail,
  onRemove: (part: PartUsage) => void,
): Column<PartUsage>[] {
  const columns: Column<PartUsage>[] = [
    { header: 'Part', getValue: part => part.name },
    { header: 'Part number', getValue: part => part.partNumber },
    { header: 'Added by', visibility: 'wide', getValue: part => userNames[part.addedBy] },
    {
      header: 'Quantity',
      format: 'number',
      getValue: part => part.quantity,
      render: part => `${formatDecimal(part.quantity)} ${part.unit}`,
    },
    { header: 'Unit', visibility: 'export', getValue: part => part.unit },
  ];
  const actionsColumn: Column<PartUsage> = {
    header: 'Actions',
    render: part => (
      <ActionIcon
        variant="subtle"
        color="gray"
        aria-label={`Remove ${part.name}`}
        onClick={() => onRemove(part)}
      >
        <Trash2 size={16} />
      </ActionIcon>
    ),
  };
  return isInvoiced ? columns : [...columns, actionsColumn];
}
