import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import type { StockLevel } from '../../../../src/api/schema';
import { LocalTable, Page, QueryView, type Column } from '../../components';
import { useApiQuery } from '../../hooks';
import { MovementTable } from './components/MovementTable';
import { PartActions } from './components/PartActions';
import { PartSection } from './components/PartSection';
import { StockBadge } from './components/StockBadge';
import { formatLocation } from './locations';

const LEVEL_COLUMNS: Column<StockLevel>[] = [
  { header: 'Location', getValue: level => formatLocation(level.truckUserName) },
  { header: 'On hand', format: 'number', getValue: level => level.quantity },
];

export function PartScreen(): ReactNode {
  const { id } = useParams();
  const partQuery = useApiQuery('/inventory/parts/{id}', { id });

  return (
    <QueryView query={partQuery}>
      {({ part, levels }) => (
        <Page
          title={part.name}
          subtitle={part.partNumber}
          parent={{ label: 'Inventory', path: '/inventory' }}
          badges={<StockBadge part={part} />}
          actions={<PartActions part={part} levels={levels} />}
        >
          <SimpleGrid cols={2}>
            <PartSection part={part} />
            <LocalTable
              title="Stock"
              columns={LEVEL_COLUMNS}
              rows={levels}
              emptyMessage="None on hand. Receive a delivery or count the shelf."
            />
          </SimpleGrid>
          <MovementTable catalogPartId={part.id} />
        </Page>
      )}
    </QueryView>
  );
}
