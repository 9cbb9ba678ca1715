import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { theme } from '../../theme';

/** A virtualized list whose last card scrolls clear of the floating add button. */
export function CardList<Item extends { id: string }>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponentStyle={styles.section}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.sizes.floatingButton + theme.spacing.xxl,
  },
  section: { gap: theme.spacing.md },
});
