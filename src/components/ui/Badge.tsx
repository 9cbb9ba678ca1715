import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: Props): ReactElement {
  const { foreground, background } = theme.tones[tone];

  return (
    <View
      style={[styles.badge, icon && styles.withIcon, { backgroundColor: theme.colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} size="iconSmall" />}
      <AppText
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={theme.maxFontScale.compact}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.pill,
  },
  withIcon: { paddingVertical: theme.spacing.sm },
});
