import type { ErrorMessages } from './describeError';

export const equipmentErrors: ErrorMessages = {};
