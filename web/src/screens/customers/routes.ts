import type { RouteObject } from 'react-router';

export const customerRoutes: RouteObject[] = [
  {
    path: 'customers',
    lazy: { Component: async () => (await import('./CustomerListScreen')).CustomerListScreen },
  },
  {
    path: 'customers/:id',
    lazy: { Component: async () => (await import('./CustomerScreen')).CustomerScreen },
  },
];
