import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { MIN_PASSWORD_LENGTH } from '../passwordRules';

interface Props {
  password: PasswordInputProps;
  confirmation: PasswordInputProps;
  size?: PasswordInputProps['size'];
}

export function NewPasswordFields({ password, confirmation, size }: Props): ReactNode {
  const sharedProps = { size, autoComplete: 'new-password', required: true, withAsterisk: false };

  return (
    <>
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        {...sharedProps}
        {...password}
      />
      <PasswordInput label="Repeat new password" {...sharedProps} {...confirmation} />
    </>
  );
}
