import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import type { Option } from './Option';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what the screen shows; `radio` sets a form value. */
  segmentRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  segmentRole = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const isTabList = segmentRole === 'tab';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={theme.maxFontScale.compact}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: theme.spacing.xs / 2,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.track,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: theme.radius.md - theme.spacing.xs / 2,
  },
  selected: { backgroundColor: theme.colors.surface, boxShadow: theme.shadows.card },
  label: { textAlign: 'center' },
});
