import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';

export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={SearchX}
        title="There is nothing at this address"
        description="Check the link, or choose a page from the menu."
      />
    </Page>
  );
}
