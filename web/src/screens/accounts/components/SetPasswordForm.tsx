import { Button } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { Form } from '../../../components';
import { createConfirmationValidator, validatePassword } from '../passwordRules';
import { NewPasswordFields } from './NewPasswordFields';

interface Props {
  email: string;
  onSubmit(password: string): Promise<unknown>;
}

export function SetPasswordForm({ email, onSubmit }: Props): ReactNode {
  const form = useForm({
    initialValues: { password: '', confirmation: '' },
    validate: { password: validatePassword, confirmation: createConfirmationValidator('password') },
  });

  return (
    <Form
      form={form}
      onSubmit={values => onSubmit(values.password)}
      footer={
        <Button type="submit" size="lg" loading={form.submitting}>
          Save password
        </Button>
      }
    >
      {/* Password managers save the password under this username. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <NewPasswordFields
        size="md"
        password={form.getInputProps('password')}
        confirmation={form.getInputProps('confirmation')}
      />
    </Form>
  );
}
