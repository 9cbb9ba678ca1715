import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function IconLabel({ icon, label, tone = 'neutral' }: Props): ReactElement {
  const color = theme.tones[tone].foreground;

  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size="iconSmall" />
      <AppText variant={tone === 'neutral' ? 'detail' : 'label'} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  label: { flexShrink: 1 },
});
