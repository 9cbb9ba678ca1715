import type { ErrorMessages } from './describeError';

export const accountErrors: ErrorMessages = {
  password_link_invalid:
    'This link has expired or has already been used. Ask your administrator for a new one.',
  user_disabled: 'This account is disabled. Enable it first.',
  deletion_not_requested: 'This person has not asked for deletion. Disable their account first.',
  setting_locked: 'This can’t change after the first invoice or payment.',
};
