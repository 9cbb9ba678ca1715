import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { DataRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import type { Session } from './api/session';
import { SessionContext } from './hooks/useSession';
import { resolveCssVariables, theme } from './theme';

interface Props {
  queryClient: QueryClient;
  session: Session;
  router: DataRouter;
  styleNonce: string;
}

export function App({ queryClient, session, router, styleNonce }: Props): ReactNode {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="light"
      getStyleNonce={() => styleNonce}
    >
      <Notifications position="bottom-center" />
      <QueryClientProvider client={queryClient}>
        <SessionContext value={session}>
          <RouterProvider router={router} />
        </SessionContext>
      </QueryClientProvider>
    </MantineProvider>
  );
}
