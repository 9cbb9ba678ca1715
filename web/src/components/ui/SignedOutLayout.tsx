import { Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Logo } from './Logo';
import classes from './SignedOutLayout.module.css';

interface Props {
  title: string;
  description?: string;
  children: ReactNode;
}

export function SignedOutLayout({ title, description, children }: Props): ReactNode {
  useDocumentTitle(`${title} · Wrenchline`);

  return (
    <main className={classes.layout}>
      <Logo />
      <Paper radius="xl" shadow="xl" p={32} className={classes.card}>
        <Stack>
          <div>
            <Title order={1}>{title}</Title>
            {description && (
              <Text size="md" c="dimmed">
                {description}
              </Text>
            )}
          </div>
          {children}
        </Stack>
      </Paper>
      <Text c="blue.2">Dispatch, maintenance and billing for equipment shops</Text>
    </main>
  );
}
