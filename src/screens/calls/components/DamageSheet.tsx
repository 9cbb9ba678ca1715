import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import type { ServiceCall } from '../../../api/schema';
import { DamagePhotos } from '../../../components/photos/DamagePhotos';
import { AppText, BottomSheet, Field, FormSheet, FormTextField } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { DAMAGE_NOTE_MIN_LENGTH } from '../../../domain/jobs';
import { useJob, useSaveOperation } from '../../../hooks';

interface Props {
  call: ServiceCall;
  isReadOnly: boolean;
}

export function DamageSheet({ call, isReadOnly }: Props): ReactElement {
  const form = useForm({ defaultValues: { note: call.damageNote } });
  const currentJob = useJob(call.id) ?? call;
  const saveOperation = useSaveOperation();
  const savedNote = useRef(call.damageNote);

  async function saveNote({ note }: { note: string }): Promise<void> {
    if (note.trim() !== savedNote.current) {
      await saveOperation('flagDamage', { jobId: call.id, note: note.trim() });
      savedNote.current = note.trim();
      form.reset({ note });
    }
  }

  // Android can end the process while the camera is open. After a failed write, submitting reports the failure.
  async function saveValidNote(): Promise<void> {
    if (form.getValues('note') !== '' && (await form.trigger())) {
      await saveNote(form.getValues()).catch(() => {});
    }
  }

  if (isReadOnly) {
    return (
      <BottomSheet title="Customer damage">
        <AppText selectable>{call.damageNote}</AppText>
        <DamagePhotos job={currentJob} isReadOnly />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title="Customer damage"
      submitLabel={call.damageFlag ? 'Save changes' : 'Flag damage'}
      successMessage="Damage flagged for the office"
      onSubmit={saveNote}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="What was damaged?"
        hint="The office reviews this and decides whether to bill it."
        limits={fieldLimits.FlagDamagePayload.note}
        validate={validateNote}
        multiline
      />
      <Field label="Damage photos">
        <DamagePhotos job={currentJob} beforeCapture={saveValidNote} />
      </Field>
    </FormSheet>
  );
}

/** Counts code points, as the server does. */
function validateNote(note: string): string | undefined {
  const isTooShort = [...note.trim()].length < DAMAGE_NOTE_MIN_LENGTH;
  return isTooShort ? getErrorCodeMessage('damage_note_too_short') : undefined;
}
