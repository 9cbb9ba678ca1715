import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldLimits } from '../../../api/fieldLimits';
import type { ChecklistResult } from '../../../api/schema';
import { ChecklistItemAttachments } from '../../../components/maintenance/ChecklistItemAttachments';
import { ChecklistItemSummary } from '../../../components/maintenance/ChecklistItemSummary';
import { useAddPhoto } from '../../../components/photos/useAddPhoto';
import { AppText, Card, IconButton, TextField, useRunAction } from '../../../components/ui';
import { useChecklistItemDraft, type JobPhoto } from '../../../hooks';
import { theme } from '../../../theme';
import { AnswerButtons } from './AnswerButtons';

interface Props {
  item: ChecklistResult;
  photos: JobPhoto[];
  isReadOnly: boolean;
}

export const ChecklistItemCard = memo(function ChecklistItemCardContent({
  item,
  photos,
  isReadOnly,
}: Props): ReactElement {
  const { text: note, setText, saveText, saveResult } = useChecklistItemDraft(item);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const runAction = useRunAction();
  const addPhoto = useAddPhoto({
    jobId: item.pmJobId,
    jobType: 'pm',
    checklistItemId: item.id,
    isDamage: false,
  });

  function closeNoteField(): void {
    setIsEditingNote(false);
    runAction(saveText);
  }

  if (isReadOnly) {
    return (
      <Card>
        <ChecklistItemSummary item={{ ...item, note }} photos={photos} />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.text}>
          {item.text}
        </AppText>
        <View style={styles.actions}>
          <IconButton
            icon={isEditingNote ? Check : MessageSquare}
            label={`${isEditingNote ? 'Save' : 'Write'} note: ${item.text}`}
            color={isEditingNote || note !== '' ? 'primary' : 'textSecondary'}
            onPress={isEditingNote ? closeNoteField : () => setIsEditingNote(true)}
          />
          <IconButton
            icon={Camera}
            label={`Take photo: ${item.text}`}
            color={photos.length > 0 ? 'primary' : 'textSecondary'}
            onPress={addPhoto}
          />
        </View>
      </View>
      <AnswerButtons item={item} onSelect={answer => runAction(() => saveResult(answer))} />
      {isEditingNote && (
        <TextField
          label="Note"
          hint="Saved as you type."
          value={note}
          maxLength={fieldLimits.AnswerChecklistItemPayload.note.maxLength}
          autoFocus
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={setText}
          onBlur={() => runAction(saveText)}
          onSubmitEditing={closeNoteField}
        />
      )}
      <ChecklistItemAttachments note={isEditingNote ? '' : note} photos={photos} canRemovePhotos />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: theme.spacing.xs },
  text: { flex: 1 },
  // The touch targets extend into the card's padding instead of making the row taller.
  actions: {
    flexDirection: 'row',
    marginVertical: -theme.spacing.md,
    marginRight: -theme.spacing.md,
  },
});
