import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ActionBar } from '../ActionBar';
import { BackHeader } from '../BackHeader';
import { Button } from '../Button';
import { useDialogs } from '../modals/useDialogs';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { useToast } from '../ToastProvider';
import { useConfirmedAction, type ConfirmedAction } from '../useConfirmedAction';
import { useRunAction } from '../useRunAction';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  submitLabel: string;
  successMessage: string;
  /** The screen closes when this resolves, and keeps its values when this rejects. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Adds a button below the fields that archives the record and closes the screen. */
  archiveAction?: ConfirmedAction & { label: string };
  children: ReactNode;
}

/** Asks before Back, the back gesture or Android Back discards unsaved changes. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  successMessage,
  onSubmit,
  archiveAction,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { confirmDiscard } = useDialogs();
  const runAction = useRunAction();
  const runConfirmedAction = useConfirmedAction();
  const showToast = useToast();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function saveAndClose(save: () => Promise<boolean>): Promise<void> {
    // The button stays on screen during the exit transition, where a second tap would save again.
    if (isSavedRef.current) {
      return;
    }
    isSavedRef.current = await save();
    if (isSavedRef.current) {
      navigation.goBack();
    }
  }

  // The invalid field can be scrolled out of view, and only a text field takes the focus.
  const submitForm = form.handleSubmit(
    values => saveAndClose(() => runAction(() => onSubmit(values), successMessage)),
    () => showToast('Not saved. Check the marked fields.', 'error'),
  );

  return (
    <Screen>
      <BackHeader title={title} />
      <ScrollBody>
        {children}
        {archiveAction && (
          <Button
            label={archiveAction.label}
            icon={Archive}
            variant="destructive"
            onPress={() => saveAndClose(() => runConfirmedAction(archiveAction))}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={submitLabel} onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
