import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { theme } from '../../../theme';
import { RowLabel, rowStyles, type RowLabelProps } from '../RowLabel';
import { Touchable } from '../Touchable';

export interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, because the switch alone is too small for a glove. */
export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={theme.colors.surface}
          trackColor={{ false: theme.colors.inputBorder, true: theme.colors.primary }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
