import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: theme.tones.primary,
  destructive: theme.tones.danger,
  surface: { foreground: 'primary', background: 'surface' },
} as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
}: Props): ReactElement {
  const { foreground, background } = isDisabled ? theme.tones.neutral : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: theme.colors[background] }]}
    >
      {isLoading && <ActivityIndicator color={theme.colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        maxFontSizeMultiplier={theme.maxFontScale.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.button,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
