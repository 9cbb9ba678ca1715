import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './Page.module.css';

interface Props {
  title: string;
  subtitle?: ReactNode;
  badges?: ReactNode;
  actions?: ReactNode;
  parent?: { label: string; path: string };
  children: ReactNode;
}

export function Page({ title, subtitle, badges, actions, parent, children }: Props): ReactNode {
  useDocumentTitle(`${title} · Wrenchline`);

  return (
    <Stack gap="md">
      <div>
        {parent && (
          <Anchor component={Link} to={parent.path} className={classes.parentLink}>
            <ChevronLeft size={16} />
            {parent.label}
          </Anchor>
        )}
        <Group justify="space-between" align="flex-start" gap="sm">
          <Box flex="1 1 16rem" className={classes.heading}>
            <Group gap="xs">
              <Title order={1}>{title}</Title>
              {badges}
            </Group>
            {subtitle && (
              <Text component="div" size="md" c="dimmed">
                {subtitle}
              </Text>
            )}
          </Box>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
      </div>
      {children}
    </Stack>
  );
}
