import { Button, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { getApiError } from '../../../../src/api/errors';
import type { PasswordLinkAccount, PasswordLinkRedemption } from '../../../../src/api/schema';
import { EmailAddress, QueryView, SignedOutLayout } from '../../components';
import { describeError } from '../../errors/describeError';
import { useSession } from '../../hooks';
import { SetPasswordForm } from './components/SetPasswordForm';

export function SetPasswordScreen(): ReactNode {
  const { anonymousClient } = useSession();
  const token = useLocation().hash.slice(1);
  const accountQuery = useQuery({
    queryKey: ['passwordLink', token],
    queryFn: async () =>
      (await anonymousClient.post<PasswordLinkAccount>('/auth/password-link/inspect', { token }))
        .data,
    staleTime: Infinity,
  });
  const redeemLink = useMutation({
    mutationFn: (redemption: PasswordLinkRedemption) =>
      anonymousClient.post('/auth/password-link/redeem', redemption),
  });
  const account = accountQuery.data;

  if (account && redeemLink.isSuccess && redeemLink.variables.token === token) {
    const isTechnician = account.role === 'technician';
    return (
      <SignedOutLayout title="Password saved">
        <Text size="md" role="status">
          {isTechnician
            ? 'Open the Wrenchline app on your phone and sign in'
            : 'Sign in here or in the phone app'}{' '}
          as{' '}
          <b>
            <EmailAddress email={account.email} />
          </b>
          .
        </Text>
        {!isTechnician && (
          <Button component={Link} to="/" size="md">
            Go to sign-in
          </Button>
        )}
      </SignedOutLayout>
    );
  }
  if (getApiError(accountQuery.error)?.code === 'password_link_invalid') {
    return (
      <SignedOutLayout title="Link no longer valid">
        <Text size="md">{describeError(accountQuery.error)}</Text>
      </SignedOutLayout>
    );
  }
  return (
    <SignedOutLayout
      title={account?.hasPassword ? 'Reset your password' : 'Set your password'}
      description={account && `For ${account.name} at ${account.companyName}`}
    >
      <QueryView query={accountQuery}>
        {({ email }) => (
          <SetPasswordForm
            email={email}
            onSubmit={password => redeemLink.mutateAsync({ token, password })}
          />
        )}
      </QueryView>
    </SignedOutLayout>
  );
}
