import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { Card } from './Card';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['35%', '75%', '55%'] as const;

export function ListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.spacing.md },
  line: {
    height: theme.typography.body.lineHeight,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.divider,
  },
});
