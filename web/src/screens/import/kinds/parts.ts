import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { PartImportRow } from '../../../../../src/api/schema';
import type { KindDefinition } from './types';

export const PART_KIND: KindDefinition<keyof PartImportRow> = {
  title: 'Parts',
  noun: 'part',
  description: 'Your catalog, with prices and opening stock.',
  listPath: '/inventory',
  identityKeys: ['partNumber'],
  limits: fieldLimits.PartImportRow,
  fields: [
    {
      key: 'partNumber',
      label: 'Part number',
      type: 'identifier',
      isRequired: true,
      aliases: ['p/n', 'sku', 'item number', 'item code', 'part code', 'part'],
    },
    {
      key: 'name',
      label: 'Name',
      type: 'text',
      isRequired: true,
      aliases: ['part name', 'item name', 'part description', 'description', 'desc'],
    },
    { key: 'unit', label: 'Unit', type: 'unit', aliases: ['unit of measure', 'uom', 'u/m'] },
    {
      key: 'costCents',
      label: 'Cost',
      type: 'money',
      aliases: ['unit cost', 'purchase cost', 'purchase price', 'cost price'],
    },
    {
      key: 'priceCents',
      label: 'Price',
      type: 'money',
      aliases: ['sell price', 'selling price', 'sales price', 'unit price', 'list price', 'retail'],
    },
    {
      key: 'quantityOnHand',
      label: 'On hand',
      type: 'decimal',
      aliases: ['quantity on hand', 'qoh', 'in stock', 'stock', 'quantity'],
    },
    {
      key: 'reorderPoint',
      label: 'Reorder point',
      type: 'decimal',
      aliases: ['reorder level', 'reorder at', 'min quantity', 'minimum', 'min'],
    },
    { key: 'barcode', label: 'Barcode', type: 'identifier', aliases: ['upc', 'ean', 'gtin'] },
    { key: 'isFluid', label: 'Fluid', type: 'boolean', aliases: ['is fluid'] },
  ],
};
