import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../../theme';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  children: ReactNode;
}

/** The label above an input, and the error or hint below it. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {!!error && (
        <AppText role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.xs },
});
