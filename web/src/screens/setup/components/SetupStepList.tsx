import { Box, Button, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { Check, Circle } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { SetupProgress } from '../../../../../src/api/schema';
import { useCurrentUser } from '../../../hooks';
import type { SetupStep } from '../setupSteps';

interface Props {
  steps: SetupStep[];
  progress: SetupProgress;
  nextStep: SetupStep | undefined;
}

export function SetupStepList({ steps, progress, nextStep }: Props): ReactNode {
  const isAdmin = useCurrentUser().role === 'admin';

  return (
    <Stack component="ol" m={0} p={0}>
      {steps.map(step => {
        const isDone = progress[step.progressField];
        return (
          <Group key={step.progressField} component="li" wrap="nowrap">
            <ThemeIcon
              role="img"
              aria-label={isDone ? 'Done' : 'To do'}
              radius="xl"
              variant={isDone ? 'filled' : 'transparent'}
              color={isDone ? 'green' : 'gray.4'}
            >
              {isDone ? (
                <Check size={16} strokeWidth={3} />
              ) : (
                <Circle size={32} strokeWidth={1.25} />
              )}
            </ThemeIcon>
            <Box flex={1}>
              <Title order={3}>{step.title}</Title>
              <Text c="dimmed">{step.description}</Text>
            </Box>
            {isAdmin || !step.isAdminOnly ? (
              <Button
                component={Link}
                to={step.path}
                w={156}
                variant={step === nextStep ? 'filled' : 'default'}
              >
                {step.actionLabel}
              </Button>
            ) : (
              <Text c="dimmed" w={156} ta="center">
                Administrators only
              </Text>
            )}
          </Group>
        );
      })}
    </Stack>
  );
}
