import { PackagePlus, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import type { InventoryPartDetail } from '../../../../../src/api/schema';
import { DialogButton } from '../../../components';
import { PartDialog } from './PartDialog';
import { StockDialog } from './StockDialog';
import { TransferDialog } from './TransferDialog';

export function PartActions({ part, levels }: InventoryPartDetail): ReactNode {
  return (
    <>
      <DialogButton label="Edit" leftSection={<Pencil size={16} />}>
        {onClose => <PartDialog part={part} onClose={onClose} />}
      </DialogButton>
      <DialogButton label="Count">
        {onClose => <StockDialog op="countStock" part={part} onClose={onClose} />}
      </DialogButton>
      <DialogButton label="Transfer">
        {onClose => <TransferDialog part={part} levels={levels} onClose={onClose} />}
      </DialogButton>
      <DialogButton label="Receive" variant="filled" leftSection={<PackagePlus size={16} />}>
        {onClose => <StockDialog op="receiveStock" part={part} onClose={onClose} />}
      </DialogButton>
    </>
  );
}
