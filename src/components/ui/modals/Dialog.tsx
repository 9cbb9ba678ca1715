import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { theme } from '../../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { useCurrentModal } from './modalContexts';

export interface DialogOptions<Value> {
  title: string;
  message: string;
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface Props<Value> extends DialogOptions<Value> {
  onSelect: (value: Value) => void;
}

export function Dialog<Value>({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onSelect,
}: Props<Value>): ReactElement {
  const { closeModal } = useCurrentModal();

  function selectChoice(value: Value): void {
    onSelect(value);
    closeModal();
  }

  return (
    <View style={styles.dialog}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={theme.maxFontScale.compact}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </ScrollView>
      {choices.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => selectChoice(value)} />
      ))}
      <Button label={cancelLabel} variant="surface" onPress={closeModal} />
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: theme.spacing.sm,
    width: '100%',
    maxWidth: theme.sizes.dialogWidth,
    maxHeight: '80%',
    padding: theme.spacing.xl,
    paddingBottom: theme.spacing.md,
    borderRadius: theme.radius.xl,
    backgroundColor: theme.colors.surface,
  },
  text: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
});
