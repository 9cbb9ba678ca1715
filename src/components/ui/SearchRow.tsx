import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { theme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchRow({ placeholder, value, onChangeText, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon icon={Search} />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={theme.colors.textSecondary}
          value={value}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={theme.maxFontScale.compact}
          style={styles.input}
        />
        {value !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.card,
  },
  input: {
    ...theme.typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.sm,
    color: theme.colors.text,
  },
});
