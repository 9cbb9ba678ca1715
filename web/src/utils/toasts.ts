import { notifications } from '@mantine/notifications';
import { describeError } from '../errors/describeError';

const ERROR_DURATION_MS = 12_000;

export function showSuccessToast(message: string): void {
  notifications.show({ message, color: 'green', role: 'status' });
}

export function showErrorToast(error: unknown): void {
  notifications.show({ message: describeError(error), color: 'red', autoClose: ERROR_DURATION_MS });
}
