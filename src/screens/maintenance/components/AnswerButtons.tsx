import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistAnswer, ChecklistResult } from '../../../api/schema';
import { ANSWER_TONES } from '../../../components/maintenance/answerTones';
import { AppText, Touchable } from '../../../components/ui';
import { CHECKLIST_ANSWER_LABELS } from '../../../domain/labels';
import { theme } from '../../../theme';

const ANSWERS: ChecklistAnswer[] = ['pass', 'fail', 'na'];

interface Props {
  item: ChecklistResult;
  onSelect: (answer: ChecklistAnswer) => unknown;
}

export function AnswerButtons({ item, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={item.text} style={styles.row}>
      {ANSWERS.map(answer => {
        const isSelected = answer === item.result;
        const { foreground, background } = theme.tones[ANSWER_TONES[answer]];
        const selectedColors = {
          borderColor: theme.colors[foreground],
          backgroundColor: theme.colors[background],
        };
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-label={`${CHECKLIST_ANSWER_LABELS[answer]}: ${item.text}`}
            aria-checked={isSelected}
            onPress={() => !isSelected && onSelect(answer)}
            style={[styles.button, isSelected && [styles.selected, selectedColors]]}
          >
            <AppText
              variant="button"
              color={isSelected ? foreground : 'textSecondary'}
              maxFontSizeMultiplier={theme.maxFontScale.compact}
            >
              {CHECKLIST_ANSWER_LABELS[answer]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderWidth: 2 },
});
