import type { RouteObject } from 'react-router';

export const importRoutes: RouteObject[] = [
  {
    path: 'import',
    lazy: { Component: async () => (await import('./ImportScreen')).ImportScreen },
  },
];
