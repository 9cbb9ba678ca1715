import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import type { PasswordChange } from '../../../api/schema';
import { FormPasswordField, FormSheet } from '../../../components/ui';
import { useAccount } from '../../../hooks';

const LIMITS = fieldLimits.PasswordChange;

export function ChangePasswordSheet(): ReactElement {
  const form = useForm<PasswordChange>({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { changePassword } = useAccount();

  return (
    <FormSheet
      form={form}
      title="Change password"
      submitLabel="Save password"
      successMessage="Password changed"
      onSubmit={changePassword}
    >
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        limits={LIMITS.currentPassword}
        requiredMessage="Enter your current password."
        autoComplete="current-password"
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${LIMITS.newPassword.minLength} characters. Your other devices will be signed out.`}
        limits={LIMITS.newPassword}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
