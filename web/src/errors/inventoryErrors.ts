import type { ErrorMessages } from './describeError';

export const inventoryErrors: ErrorMessages = {};
