import { getErrorMessage } from '../../domain/errorMessages';
import { useToast } from './ToastProvider';

type RunAction = (action: () => Promise<unknown>, successMessage?: string) => Promise<boolean>;

/** The returned function reports an action's outcome in a toast, and resolves to whether it succeeded. */
export function useRunAction(): RunAction {
  const showToast = useToast();

  return async (action, successMessage) => {
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}
