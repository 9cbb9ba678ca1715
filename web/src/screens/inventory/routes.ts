import type { RouteObject } from 'react-router';

export const inventoryRoutes: RouteObject[] = [
  {
    path: 'inventory',
    lazy: { Component: async () => (await import('./InventoryScreen')).InventoryScreen },
  },
  {
    path: 'inventory/:id',
    lazy: { Component: async () => (await import('./PartScreen')).PartScreen },
  },
];
