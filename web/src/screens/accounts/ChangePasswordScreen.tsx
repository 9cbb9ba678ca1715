import { Button, Group, Paper, PasswordInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { PasswordChange } from '../../../../src/api/schema';
import { Form, Page } from '../../components';
import { useApiMutation } from '../../hooks';
import { showSuccessToast } from '../../utils/toasts';
import { NewPasswordFields } from './components/NewPasswordFields';
import { createConfirmationValidator, validatePassword } from './passwordRules';

const BLANK_VALUES = { currentPassword: '', newPassword: '', confirmation: '' };

export function ChangePasswordScreen(): ReactNode {
  const changePassword = useApiMutation((client, change: PasswordChange) =>
    client.post('/auth/office/password', change),
  );
  const form = useForm({
    initialValues: BLANK_VALUES,
    validate: {
      newPassword: validatePassword,
      confirmation: createConfirmationValidator('newPassword'),
    },
  });

  async function submitChange({ currentPassword, newPassword }: PasswordChange): Promise<void> {
    await changePassword.mutateAsync({ currentPassword, newPassword });
    form.setValues(BLANK_VALUES);
    showSuccessToast('Password changed');
  }

  return (
    <Page title="Change password" subtitle="Your other browsers and phones will be signed out.">
      <Paper withBorder p="md" maw={440}>
        <Form
          form={form}
          onSubmit={submitChange}
          footer={
            <Group>
              <Button type="submit" loading={form.submitting}>
                Change password
              </Button>
            </Group>
          }
        >
          <PasswordInput
            label="Current password"
            autoComplete="current-password"
            required
            withAsterisk={false}
            {...form.getInputProps('currentPassword')}
          />
          <NewPasswordFields
            password={form.getInputProps('newPassword')}
            confirmation={form.getInputProps('confirmation')}
          />
        </Form>
      </Paper>
    </Page>
  );
}
