import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../../theme';
import { ListRow } from '../ListRow';

const MAX_SUGGESTION_COUNT = 4;

interface Props<Item> {
  items: Item[];
  describeItem: (item: Item) => { label: string; description?: string };
  onSelect: (item: Item) => void;
}

/** The first matches for the text in the field above it. */
export function SuggestionList<Item extends { id: string }>({
  items,
  describeItem,
  onSelect,
}: Props<Item>): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {items.slice(0, MAX_SUGGESTION_COUNT).map(item => (
        <ListRow key={item.id} {...describeItem(item)} onPress={() => onSelect(item)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.primaryTint,
  },
});
