import { hasLength, matchesField } from '@mantine/form';
import { fieldLimits } from '../../../../src/api/fieldLimits';

export const MIN_PASSWORD_LENGTH = fieldLimits.PasswordChange.newPassword.minLength;

export const validatePassword = hasLength(
  { min: MIN_PASSWORD_LENGTH },
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export function createConfirmationValidator(
  passwordField: string,
): ReturnType<typeof matchesField> {
  return matchesField(passwordField, 'The passwords don’t match.');
}
