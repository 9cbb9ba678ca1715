import { Button, Tabs } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useNavigate, useSearchParams } from 'react-router';
import { Page } from '../../components';
import { CatalogTable } from './components/CatalogTable';
import { LocationStockTable } from './components/LocationStockTable';
import { PartDialog } from './components/PartDialog';

export function InventoryScreen(): ReactNode {
  const navigate = useNavigate();
  const [searchParams, setSearchParams] = useSearchParams();
  const [isCreating, createDialog] = useDisclosure();

  return (
    <Page
      title="Inventory"
      actions={
        <>
          <Button
            component={Link}
            to="/import?kind=parts"
            variant="default"
            leftSection={<Upload size={16} />}
          >
            Import
          </Button>
          <Button leftSection={<Plus size={16} />} onClick={createDialog.open}>
            New part
          </Button>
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
      {isCreating && (
        <PartDialog onSaved={id => navigate(`/inventory/${id}`)} onClose={createDialog.close} />
      )}
    </Page>
  );
}
