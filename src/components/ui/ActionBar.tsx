import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

interface Props {
  hint?: string;
  children: ReactNode;
}

/** Pins a screen's main buttons within thumb reach. */
export function ActionBar({ hint, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, theme.spacing.md) }]}>
      {hint !== undefined && (
        <AppText
          variant="detail"
          color="textSecondary"
          aria-live="polite"
          maxFontSizeMultiplier={theme.maxFontScale.compact}
          style={styles.hint}
        >
          {hint}
        </AppText>
      )}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.bar,
  },
  hint: { textAlign: 'center' },
});
