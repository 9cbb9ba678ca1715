import { Stack } from '@mantine/core';
import { Truck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { LocationStock } from '../../../../../src/api/schema';
import { DataTable, DialogButton, type Column } from '../../../components';
import { useUrlParams } from '../../../hooks';
import { getTruckUserId, SHOP_LOCATION } from '../locations';
import { LocationSelect } from './LocationSelect';
import { StockDialog } from './StockDialog';

const COLUMNS: Column<LocationStock>[] = [
  { header: 'Part number', sort: 'partNumber', getValue: stock => stock.partNumber },
  { header: 'Name', sort: 'name', getValue: stock => stock.name },
  { header: 'On hand', sort: 'quantity', format: 'number', getValue: stock => stock.quantity },
  { header: 'Unit', getValue: stock => stock.unit },
];

export function LocationStockTable(): ReactNode {
  const { getParam, setParams } = useUrlParams();
  const location = getParam('location') ?? SHOP_LOCATION;
  const countColumn: Column<LocationStock> = {
    header: 'Actions',
    render: stock => (
      <DialogButton label="Count" aria-label={`Count ${stock.name}`} size="compact-sm">
        {onClose => (
          <StockDialog op="countStock" part={stock} initialLocation={location} onClose={onClose} />
        )}
      </DialogButton>
    ),
  };

  return (
    <Stack gap="sm">
      <LocationSelect
        aria-label="Location"
        w={260}
        value={location}
        onChange={value => setParams({ location: value, page: null })}
      />
      <DataTable
        name="Stock"
        path="/inventory/stock"
        query={{ truckUserId: getTruckUserId(location) ?? undefined }}
        columns={[...COLUMNS, countColumn]}
        defaultSort={{ sort: 'partNumber', order: 'asc' }}
        searchPlaceholder="Part number or name"
        getRowPath={stock => `/inventory/${stock.id}`}
        emptyState={{
          icon: Truck,
          title: 'No stock here',
          description: 'Open a part in the catalog to receive or transfer it.',
        }}
      />
    </Stack>
  );
}
