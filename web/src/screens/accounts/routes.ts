import type { RouteObject } from 'react-router';

/** Shown without a session, outside the sidebar layout. */
export const publicRoutes: RouteObject[] = [
  {
    path: 'set-password',
    lazy: { Component: async () => (await import('./SetPasswordScreen')).SetPasswordScreen },
  },
];

export const accountRoutes: RouteObject[] = [
  {
    path: 'password',
    lazy: { Component: async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen },
  },
];

export const adminRoutes: RouteObject[] = [
  {
    path: 'accounts',
    lazy: { Component: async () => (await import('./AccountListScreen')).AccountListScreen },
  },
  {
    path: 'deletion-requests',
    lazy: {
      Component: async () => (await import('./DeletionRequestsScreen')).DeletionRequestsScreen,
    },
  },
  {
    path: 'settings',
    lazy: {
      Component: async () => (await import('./CompanySettingsScreen')).CompanySettingsScreen,
    },
  },
];
