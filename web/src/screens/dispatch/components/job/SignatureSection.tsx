import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Signature } from '../../../../../../src/api/schema';
import { Section } from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { UserText } from '../UserText';

interface Props {
  signature?: Signature;
}

export function SignatureSection({ signature }: Props): ReactNode {
  const { formatDateTime } = useFormatters();

  return (
    signature && (
      <Section title="Customer sign-off">
        {signature.path && (
          <svg role="img" aria-label="Customer’s signature" viewBox="0 0 1000 400">
            <path
              d={signature.path}
              fill="none"
              stroke="currentColor"
              strokeWidth={6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </svg>
        )}
        <UserText>
          <b>{signature.signerName}</b>
        </UserText>
        <Text size="xs" c="dimmed">
          {formatDateTime(signature.signedAt)}
        </Text>
      </Section>
    )
  );
}
