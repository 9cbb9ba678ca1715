import type { ReactNode } from 'react';
import type { StockMovement, StockMovementKind } from '../../../../../src/api/schema';
import { DataTable, RecordLink, type Column } from '../../../components';
import { formatLocation } from '../locations';

interface Props {
  catalogPartId: string;
}

const KIND_LABELS: Record<StockMovementKind, string> = {
  receipt: 'Received',
  transfer: 'Transferred',
  count: 'Counted',
  use: 'Used',
  return: 'Returned',
};

const COLUMNS: Column<StockMovement>[] = [
  { header: 'Time', format: 'dateTime', getValue: movement => movement.movedAt },
  { header: 'Movement', getValue: movement => KIND_LABELS[movement.kind] },
  { header: 'Location', getValue: movement => formatLocation(movement.truckUserName) },
  {
    header: 'Reference',
    getValue: getReference,
    render: movement =>
      movement.jobId ? (
        <RecordLink to={`/jobs/${movement.jobId}`}>{getReference(movement)}</RecordLink>
      ) : (
        movement.note
      ),
  },
  { header: 'By', getValue: movement => movement.userName },
  { header: 'Change', format: 'number', getValue: movement => movement.quantity },
];

export function MovementTable({ catalogPartId }: Props): ReactNode {
  return (
    <DataTable
      name="Movements"
      hasTitle
      path="/inventory/parts/{id}/movements"
      id={catalogPartId}
      columns={COLUMNS}
      emptyState={{
        title: 'No movements yet',
        description: 'Deliveries, transfers, counts and use on jobs appear here.',
      }}
    />
  );
}

function getReference({ callNumber, pmJobName, note }: StockMovement): string {
  return callNumber === null ? pmJobName || note : `Call ${callNumber}`;
}
