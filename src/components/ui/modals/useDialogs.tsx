import { Dialog, type DialogOptions } from './Dialog';
import { useOpenModal } from './modalContexts';

interface ConfirmOptions extends Omit<DialogOptions<boolean>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the chosen value, or to null when the user cancels. */
  promptChoice<Value>(options: DialogOptions<Value>): Promise<Value | null>;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  confirmDiscard(): Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const openModal = useOpenModal();

  function promptChoice<Value>(options: DialogOptions<Value>): Promise<Value | null> {
    return new Promise(resolve =>
      openModal(<Dialog<Value> {...options} onSelect={resolve} />, {
        presentation: 'dialog',
        onClose: () => resolve(null),
      }),
    );
  }

  async function confirmAction({
    confirmLabel,
    isDestructive,
    ...options
  }: ConfirmOptions): Promise<boolean> {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choice = await promptChoice({
      ...options,
      choices: [{ value: true, label: confirmLabel, variant }],
    });
    return choice !== null;
  }

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  return { promptChoice, confirmAction, confirmDiscard };
}
