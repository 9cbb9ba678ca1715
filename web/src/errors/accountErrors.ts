import type { ErrorMessages } from './describeError';

export const accountErrors: ErrorMessages = {};
