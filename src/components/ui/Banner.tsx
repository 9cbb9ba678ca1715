import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: Props): ReactElement {
  const { foreground, background } = theme.tones[tone];

  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        action && styles.withAction,
        { backgroundColor: theme.colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        {!!message && <AppText variant="detail">{message}</AppText>}
        {action && <TextButton {...action} color={foreground} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.md,
  },
  withAction: { paddingBottom: 0 },
  text: { flex: 1 },
});
