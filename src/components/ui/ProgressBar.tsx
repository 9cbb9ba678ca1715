import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
}

/** Decorative: the adjacent text states the value. */
export function ProgressBar({ fraction }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.divider },
  fill: {
    height: theme.sizes.progressBar,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
});
