import type { ErrorMessages } from './describeError';

export const customerErrors: ErrorMessages = {
  customer_name_taken: 'Another customer, active or archived, already has this name.',
};
