import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** Tabs that stay between a screen's header and its list. */
export function ScreenTabs<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  return (
    <View style={styles.tabs}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
});
