import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { fieldLimits } from '../../../api/fieldLimits';
import { AppText, Card, TextField, useRunAction } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { formatDecimal } from '../../../domain/numbers';
import { useFindingsDraft, useSyncMarker } from '../../../hooks';

const { maxLength } = fieldLimits.SaveFindingsPayload.findings;

// A hint is always present, so that saving on blur does not move the row being tapped below it.
const SYNC_HINTS = {
  synced: 'Saved as you type.',
  pending: 'Saved, waiting to send.',
  failed: 'Not sent. See Sync Status.',
};

interface Props {
  jobId: string;
  inputRef: Ref<TextInput>;
  /** Shows an error while the text is blank. */
  isRequired: boolean;
  isReadOnly: boolean;
}

/** Owns the draft, so that a keystroke re-renders nothing else. */
export function FindingsCard({ jobId, inputRef, isRequired, isReadOnly }: Props): ReactElement {
  const { text, setText, saveText } = useFindingsDraft(jobId);
  const syncMarker = useSyncMarker(jobId, 'saveFindings');
  const runAction = useRunAction();

  if (isReadOnly) {
    return (
      <Card title="Findings">
        <AppText selectable color={text ? 'text' : 'textSecondary'}>
          {text || 'None recorded'}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        ref={inputRef}
        label="Findings"
        placeholder="What did you find, and what did you do?"
        hint={
          text.length >= maxLength
            ? `Findings hold at most ${formatDecimal(maxLength)} characters.`
            : SYNC_HINTS[syncMarker ?? 'synced']
        }
        error={
          isRequired && text.trim() === '' ? getErrorCodeMessage('findings_required') : undefined
        }
        value={text}
        maxLength={maxLength}
        multiline
        onChangeText={setText}
        onBlur={() => runAction(saveText)}
      />
    </Card>
  );
}
