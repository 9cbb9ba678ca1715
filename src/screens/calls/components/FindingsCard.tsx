import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { fieldLimits } from '../../../api/fieldLimits';
import { SyncMarker } from '../../../components/sync';
import { AppText, Card, TextField, useRunAction } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { formatDecimal } from '../../../domain/numbers';
import { useFindingsDraft } from '../../../hooks';

const { maxLength } = fieldLimits.SaveFindingsPayload.findings;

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
            : undefined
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
      <SyncMarker recordId={jobId} operationName="saveFindings" />
    </Card>
  );
}
