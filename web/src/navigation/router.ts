import { createBrowserRouter, type DataRouter } from 'react-router';
import { LoadingState } from '../components/ui/LoadingState';
import { accountRoutes, adminRoutes, publicRoutes } from '../screens/accounts/routes';
import { billingRoutes } from '../screens/billing/routes';
import { customerRoutes } from '../screens/customers/routes';
import { dispatchRoutes } from '../screens/dispatch/routes';
import { equipmentRoutes } from '../screens/equipment/routes';
import { importRoutes } from '../screens/import/routes';
import { inventoryRoutes } from '../screens/inventory/routes';
import { reportRoutes } from '../screens/reports/routes';
import { setupRoutes } from '../screens/setup/routes';
import { AdminGuard } from './AdminGuard';
import { NotFoundScreen } from './NotFoundScreen';
import { RouteErrorScreen } from './RouteErrorScreen';
import { SessionGuard } from './SessionGuard';

export function createRouter(): DataRouter {
  const signedInRoutes = [
    ...setupRoutes,
    ...dispatchRoutes,
    ...equipmentRoutes,
    ...customerRoutes,
    ...inventoryRoutes,
    ...billingRoutes,
    ...reportRoutes,
    ...importRoutes,
    ...accountRoutes,
    { Component: AdminGuard, children: adminRoutes },
    { path: '*', Component: NotFoundScreen },
  ];

  return createBrowserRouter(
    [
      {
        ErrorBoundary: RouteErrorScreen,
        HydrateFallback: LoadingState,
        children: [
          ...publicRoutes,
          {
            Component: SessionGuard,
            // This second boundary keeps the sidebar on screen when a page fails.
            children: [{ ErrorBoundary: RouteErrorScreen, children: signedInRoutes }],
          },
        ],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
