import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  to: string;
  children: ReactNode;
}

export function RecordLink({ to, children }: Props): ReactNode {
  return (
    <Anchor component={Link} to={to} fw={700}>
      {children}
    </Anchor>
  );
}
