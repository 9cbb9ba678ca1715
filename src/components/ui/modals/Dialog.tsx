import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.dialog}
      contentContainerStyle={styles.content}
    >
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {choices.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => selectChoice(value)} />
      ))}
      <Button label={cancelLabel} variant="surface" onPress={closeModal} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: theme.sizes.dialogWidth,
    maxHeight: '80%',
    borderRadius: theme.radius.xl,
    backgroundColor: theme.colors.surface,
  },
  content: { gap: theme.spacing.sm, padding: theme.spacing.xl, paddingBottom: theme.spacing.md },
  message: { marginBottom: theme.spacing.sm },
});
