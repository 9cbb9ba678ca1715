import { Package, PackageCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { InventoryPart } from '../../../../../src/api/schema';
import { DataTable, DialogButton, type Column, type Filter } from '../../../components';
import { getStockStatus } from '../stockStatus';
import { StockBadge } from './StockBadge';
import { StockDialog } from './StockDialog';

interface Props {
  isReorderList?: boolean;
}

const COLUMNS: Column<InventoryPart>[] = [
  { header: 'Part number', sort: 'partNumber', getValue: part => part.partNumber },
  { header: 'Name', sort: 'name', getValue: part => part.name },
  { header: 'Barcode', visibility: 'export', getValue: part => part.barcode },
  {
    header: 'Cost',
    sort: 'costCents',
    format: 'money',
    visibility: 'wide',
    getValue: part => part.costCents,
  },
  { header: 'Price', sort: 'priceCents', format: 'money', getValue: part => part.priceCents },
  {
    header: 'In the shop',
    format: 'number',
    visibility: 'wide',
    getValue: part => part.shopQuantity,
  },
  {
    header: 'On trucks',
    format: 'number',
    visibility: 'wide',
    getValue: part => part.truckQuantity,
  },
  {
    header: 'Total',
    sort: 'totalQuantity',
    format: 'number',
    getValue: part => part.totalQuantity,
  },
  { header: 'Reorder point', format: 'number', getValue: part => part.reorderPoint },
  { header: 'Unit', getValue: part => part.unit },
  {
    header: 'Status',
    getValue: part => getStockStatus(part).label,
    render: part => <StockBadge part={part} />,
  },
];

const RECEIVE_COLUMN: Column<InventoryPart> = {
  header: 'Actions',
  render: part => (
    <DialogButton label="Receive" aria-label={`Receive ${part.name}`} size="compact-sm">
      {onClose => <StockDialog op="receiveStock" part={part} onClose={onClose} />}
    </DialogButton>
  ),
};

const FILTERS: Filter[] = [
  {
    param: 'filter',
    label: 'Status',
    options: [
      { value: 'negative', label: 'Below zero' },
      { value: 'archived', label: 'Archived' },
    ],
  },
];

const EMPTY_CATALOG = {
  icon: Package,
  title: 'No parts yet',
  description: 'Add a part or fluid, or import your catalog from a spreadsheet.',
};

const EMPTY_REORDER_LIST = {
  icon: PackageCheck,
  title: 'Nothing to reorder',
  description: 'A part appears here when its stock falls to its reorder point.',
};

export function CatalogTable({ isReorderList }: Props): ReactNode {
  return (
    <DataTable
      name={isReorderList ? 'Reorder list' : 'Catalog'}
      path="/inventory/parts"
      query={isReorderList ? { filter: 'reorder' } : {}}
      columns={isReorderList ? [...COLUMNS, RECEIVE_COLUMN] : COLUMNS}
      defaultSort={{ sort: 'partNumber', order: 'asc' }}
      searchPlaceholder="Part number, name or barcode"
      filters={isReorderList ? [] : FILTERS}
      getRowPath={part => `/inventory/${part.id}`}
      emptyState={isReorderList ? EMPTY_REORDER_LIST : EMPTY_CATALOG}
    />
  );
}
