import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { theme } from '../../../theme';
import { AppText } from '../AppText';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={theme.spacing.md}
        thumbColor={theme.colors.surface}
        trackColor={{ false: theme.colors.inputBorder, true: theme.colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.touchTarget,
  },
  text: { flex: 1 },
});
