import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';
import { useCurrentUser } from '../hooks';

export function AdminGuard(): ReactNode {
  if (useCurrentUser().role === 'admin') {
    return <Outlet />;
  }
  return (
    <Page title="Administrators only">
      <EmptyState
        icon={Lock}
        title="You cannot open this page"
        description="Ask your administrator to make the change for you."
      />
    </Page>
  );
}
