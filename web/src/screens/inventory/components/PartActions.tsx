import { Button } from '@mantine/core';
import { PackagePlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { InventoryPartDetail } from '../../../../../src/api/schema';
import { PartDialog } from './PartDialog';
import { StockDialog } from './StockDialog';
import { TransferDialog } from './TransferDialog';

type DialogName = 'edit' | 'transfer' | 'receiveStock' | 'countStock';

export function PartActions({ part, levels }: InventoryPartDetail): ReactNode {
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const closeDialog = (): void => setDialogName(null);

  return (
    <>
      <Button variant="default" onClick={() => setDialogName('edit')}>
        Edit
      </Button>
      <Button variant="default" onClick={() => setDialogName('countStock')}>
        Count
      </Button>
      <Button variant="default" onClick={() => setDialogName('transfer')}>
        Transfer
      </Button>
      <Button leftSection={<PackagePlus size={16} />} onClick={() => setDialogName('receiveStock')}>
        Receive
      </Button>
      {dialogName === 'edit' && <PartDialog part={part} onClose={closeDialog} />}
      {dialogName === 'transfer' && (
        <TransferDialog part={part} levels={levels} onClose={closeDialog} />
      )}
      {(dialogName === 'receiveStock' || dialogName === 'countStock') && (
        <StockDialog op={dialogName} part={part} levels={levels} onClose={closeDialog} />
      )}
    </>
  );
}
