import { useDialogs } from './modals/useDialogs';
import { useRunAction } from './useRunAction';

export interface ConfirmedAction {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage?: string;
  action: () => Promise<unknown>;
}

/** The returned function runs a destructive action after a confirmation, and resolves to whether it succeeded. */
export function useConfirmedAction(): (options: ConfirmedAction) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const runAction = useRunAction();
  return async ({ action, successMessage, ...dialog }) =>
    (await confirmAction({ ...dialog, isDestructive: true })) && runAction(action, successMessage);
}
