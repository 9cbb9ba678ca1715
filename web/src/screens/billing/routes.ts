import type { RouteObject } from 'react-router';

export const billingRoutes: RouteObject[] = [
  {
    path: 'billing',
    lazy: { Component: async () => (await import('./ReadyToBillScreen')).ReadyToBillScreen },
  },
  {
    path: 'invoices',
    lazy: { Component: async () => (await import('./InvoiceListScreen')).InvoiceListScreen },
  },
  {
    path: 'invoices/credit-notes',
    lazy: { Component: async () => (await import('./CreditNoteListScreen')).CreditNoteListScreen },
  },
  {
    path: 'invoices/:id',
    lazy: { Component: async () => (await import('./InvoiceScreen')).InvoiceScreen },
  },
  {
    path: 'payments',
    lazy: { Component: async () => (await import('./PaymentListScreen')).PaymentListScreen },
  },
  {
    path: 'receivables',
    lazy: { Component: async () => (await import('./AgingScreen')).AgingScreen },
  },
  {
    path: 'receivables/exports',
    lazy: { Component: async () => (await import('./ExportScreen')).ExportScreen },
  },
  {
    path: 'receivables/:id',
    lazy: { Component: async () => (await import('./StatementScreen')).StatementScreen },
  },
];
