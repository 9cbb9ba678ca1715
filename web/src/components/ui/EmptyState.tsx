import { EmptyState as MantineEmptyState, type MantineColor } from '@mantine/core';
import { Inbox, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export interface EmptyStateProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  color?: MantineColor;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon = Inbox, action, ...content }: EmptyStateProps): ReactNode {
  return (
    <MantineEmptyState
      {...content}
      icon={<Icon strokeWidth={1.5} />}
      variant="light"
      size="sm"
      px="md"
      py={40}
    >
      {action && <MantineEmptyState.Actions mt={6}>{action}</MantineEmptyState.Actions>}
    </MantineEmptyState>
  );
}
