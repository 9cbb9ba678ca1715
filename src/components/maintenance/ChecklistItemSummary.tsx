import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistResult } from '../../api/schema';
import { CHECKLIST_ANSWER_LABELS } from '../../domain/labels';
import type { JobPhoto } from '../../hooks';
import { theme } from '../../theme';
import { AppText, Badge } from '../ui';
import { ANSWER_TONES } from './answerTones';
import { ChecklistItemAttachments } from './ChecklistItemAttachments';

interface Props {
  item: ChecklistResult;
  photos: JobPhoto[];
}

/** A read-only checklist item. */
export function ChecklistItemSummary({ item, photos }: Props): ReactElement {
  return (
    <>
      <View accessible style={styles.row}>
        <AppText style={styles.text}>{item.text}</AppText>
        {item.result ? (
          <Badge label={CHECKLIST_ANSWER_LABELS[item.result]} tone={ANSWER_TONES[item.result]} />
        ) : (
          <Badge label="No answer" tone="neutral" />
        )}
      </View>
      <ChecklistItemAttachments note={item.note} photos={photos} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  text: { flex: 1 },
});
