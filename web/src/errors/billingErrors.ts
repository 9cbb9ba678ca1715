import type { ErrorMessages } from './describeError';

export const billingErrors: ErrorMessages = {};
