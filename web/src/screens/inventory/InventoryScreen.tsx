import { Tabs } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { DialogButton, ImportButton, Page } from '../../components';
import { CatalogTable } from './components/CatalogTable';
import { LocationStockTable } from './components/LocationStockTable';
import { PartDialog } from './components/PartDialog';

export function InventoryScreen(): ReactNode {
  const navigate = useNavigate();
  const [searchParams, setSearchParams] = useSearchParams();

  return (
    <Page
      title="Inventory"
      actions={
        <>
          <ImportButton kind="parts" />
          <DialogButton label="New part" variant="filled" leftSection={<Plus size={16} />}>
            {onClose => (
              <PartDialog onSaved={id => navigate(`/inventory/${id}`)} onClose={onClose} />
            )}
          </DialogButton>
        </>
      }
    >
      <Tabs
        keepMounted={false}
        value={searchParams.get('tab') ?? 'catalog'}
        onChange={tab => setSearchParams({ tab: tab ?? 'catalog' })}
      >
        <Tabs.List mb="md">
          <Tabs.Tab value="catalog">Catalog</Tabs.Tab>
          <Tabs.Tab value="reorder">Reorder list</Tabs.Tab>
          <Tabs.Tab value="locations">Stock by location</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="catalog">
          <CatalogTable />
        </Tabs.Panel>
        <Tabs.Panel value="reorder">
          <CatalogTable isReorderList />
        </Tabs.Panel>
        <Tabs.Panel value="locations">
          <LocationStockTable />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
