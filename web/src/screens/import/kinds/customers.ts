import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { CustomerImportRow } from '../../../../../src/api/schema';
import type { KindDefinition } from './types';

export const CUSTOMER_KIND: KindDefinition<keyof CustomerImportRow> = {
  title: 'Customers',
  noun: 'customer',
  description: 'Names, billing details and a contact for each.',
  listPath: '/customers',
  identityKeys: ['name'],
  limits: fieldLimits.CustomerImportRow,
  fields: [
    {
      key: 'name',
      label: 'Customer name',
      type: 'text',
      isRequired: true,
      aliases: [
        'customer',
        'company name',
        'company',
        'business name',
        'account name',
        'client',
        'name',
      ],
    },
    {
      key: 'billingEmail',
      label: 'Billing email',
      type: 'text',
      aliases: ['invoice email', 'main email', 'email address', 'email'],
    },
    {
      key: 'billingAddress',
      label: 'Billing address',
      type: 'text',
      aliases: ['street address', 'address', 'address 1', 'address line 1', 'street', 'bill to'],
    },
    { key: 'city', label: 'City', type: 'text', aliases: ['billing city', 'town'] },
    {
      key: 'region',
      label: 'State',
      type: 'text',
      aliases: ['billing state', 'province', 'region'],
    },
    {
      key: 'postalCode',
      label: 'Postal code',
      type: 'text',
      aliases: ['billing zip', 'zip code', 'zip', 'postcode'],
    },
    {
      key: 'paymentTermsDays',
      label: 'Terms',
      type: 'terms',
      aliases: ['payment terms', 'payment terms days', 'terms days', 'net days'],
    },
    { key: 'isTaxExempt', label: 'Tax exempt', type: 'boolean', aliases: ['exempt'] },
    {
      key: 'contactName',
      label: 'Contact',
      type: 'text',
      aliases: ['contact name', 'primary contact', 'contact person'],
    },
    {
      key: 'contactPhone',
      label: 'Phone',
      type: 'identifier',
      aliases: ['contact phone', 'phone number', 'main phone', 'telephone', 'tel', 'mobile'],
    },
    { key: 'contactEmail', label: 'Contact email', type: 'text', aliases: [] },
  ],
};
