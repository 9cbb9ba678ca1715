import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

interface Props {
  /** Moves the first and last child to opposite edges. */
  isJustified?: boolean;
  children: ReactNode;
}

/** A row that wraps on a narrow screen or at a large font scale. */
export function WrapRow({ isJustified, children }: Props): ReactElement {
  return <View style={[styles.row, isJustified && styles.justified]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.sm,
    maxWidth: '100%',
  },
  justified: { justifyContent: 'space-between' },
});
