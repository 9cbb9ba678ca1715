import type { RouteObject } from 'react-router';

export const dispatchRoutes: RouteObject[] = [
  {
    path: 'dispatch',
    lazy: { Component: async () => (await import('./DispatchBoardScreen')).DispatchBoardScreen },
  },
  {
    path: 'jobs',
    lazy: { Component: async () => (await import('./JobListScreen')).JobListScreen },
  },
  { path: 'jobs/:id', lazy: { Component: async () => (await import('./JobScreen')).JobScreen } },
  {
    path: 'damage',
    lazy: { Component: async () => (await import('./DamageInboxScreen')).DamageInboxScreen },
  },
  {
    path: 'review',
    lazy: { Component: async () => (await import('./ReviewListScreen')).ReviewListScreen },
  },
];
