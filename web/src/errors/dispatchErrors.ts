import type { ErrorMessages } from './describeError';

export const dispatchErrors: ErrorMessages = {};
