import type { RouteObject } from 'react-router';
import { HomeRedirect } from './HomeRedirect';

export const setupRoutes: RouteObject[] = [
  { index: true, Component: HomeRedirect },
  { path: 'setup', lazy: { Component: async () => (await import('./SetupScreen')).SetupScreen } },
];
