import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { Option } from '../Option';
import { Touchable } from '../Touchable';
import { BottomSheet } from './BottomSheet';
import { useCurrentModal } from './modalContexts';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
}: Props<Value>): ReactElement {
  const { closeModal } = useCurrentModal();

  function selectOption(option: Option<Value>): void {
    closeModal();
    onSelect(option.value);
  }

  return (
    <BottomSheet title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <View style={styles.text}>
                <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
                  {option.label}
                </AppText>
                {!!option.description && (
                  <AppText variant="detail" color="textSecondary">
                    {option.description}
                  </AppText>
                )}
              </View>
              {isSelected && <Icon icon={Check} color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.sizes.button,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.md,
  },
  selected: { backgroundColor: theme.colors.primaryTint },
  text: { flex: 1 },
});
