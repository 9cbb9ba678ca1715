import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/ui/EmptyState';

/** Also shown when an upgrade has removed the chunk of a lazy route, which a reload resolves. */
export function RouteErrorScreen(): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      color="red"
      title="This page could not be shown"
      description="Check your connection and reload. Everything you saved is safe."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}
