import { Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { getApiError } from '../../../../src/api/errors';
import type { Credentials } from '../../../../src/api/schema';
import { Form, SignedOutLayout } from '../../components';
import { useSession } from '../../hooks';

export function SignInScreen(): ReactNode {
  const session = useSession();
  const form = useForm<Credentials>({ initialValues: { email: '', password: '' } });

  async function submitCredentials(credentials: Credentials): Promise<void> {
    try {
      await session.signIn(credentials);
    } catch (error) {
      if (getApiError(error)?.code !== 'forbidden') {
        throw error;
      }
      form.setFieldError('email', 'This is a technician’s account. Sign in on the phone app.');
    }
  }

  return (
    <SignedOutLayout title="Sign in" description="For dispatchers and administrators.">
      <Form
        form={form}
        onSubmit={submitCredentials}
        footer={
          <Button type="submit" size="md" loading={form.submitting}>
            Sign in
          </Button>
        }
      >
        <TextInput
          label="Email"
          size="md"
          inputMode="email"
          autoComplete="username"
          autoFocus
          required
          withAsterisk={false}
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          size="md"
          autoComplete="current-password"
          required
          withAsterisk={false}
          {...form.getInputProps('password')}
        />
      </Form>
      <Text c="dimmed">Forgot your password? Ask your administrator.</Text>
    </SignedOutLayout>
  );
}
