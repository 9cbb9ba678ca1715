import type { SetupProgress } from '../../../../src/api/schema';

export interface SetupStep {
  progressField: keyof SetupProgress;
  title: string;
  description: string;
  actionLabel: string;
  path: string;
  isAdminOnly?: boolean;
}

export const DISPATCH_STEPS: SetupStep[] = [
  {
    progressField: 'hasMachines',
    title: 'Bring in your fleet',
    description:
      'Use the spreadsheet you already have, with hours and last service if you track them.',
    actionLabel: 'Import machines',
    path: '/import?kind=machines',
  },
  {
    progressField: 'hasTechnicians',
    title: 'Give your technicians accounts',
    description: 'Each one signs in to the phone app with their own email.',
    actionLabel: 'Add accounts',
    path: '/accounts',
    isAdminOnly: true,
  },
  {
    progressField: 'hasCalls',
    title: 'Dispatch your first call',
    description: 'It appears on the technician’s phone as soon as you assign it.',
    actionLabel: 'Open the board',
    path: '/dispatch',
  },
];

export const LATER_STEPS: SetupStep[] = [
  {
    progressField: 'hasBillingDetails',
    title: 'Enter your address and labor rate',
    description: 'Invoices use them, along with your tax rate and payment terms.',
    actionLabel: 'Open settings',
    path: '/settings',
    isAdminOnly: true,
  },
  {
    progressField: 'hasCustomers',
    title: 'Add your customers',
    description: 'Their contacts and sites go to the phones, and their terms go on invoices.',
    actionLabel: 'Import customers',
    path: '/import?kind=customers',
  },
  {
    progressField: 'hasSchedules',
    title: 'Schedule preventive maintenance',
    description: 'Write a checklist, then apply it to machines by hours or days.',
    actionLabel: 'Open templates',
    path: '/templates',
  },
  {
    progressField: 'hasCatalogParts',
    title: 'Load your parts catalog',
    description: 'Parts that technicians use are then priced and taken from stock for you.',
    actionLabel: 'Import parts',
    path: '/import?kind=parts',
  },
];
