import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useOpenModal } from './modals/modalContexts';
import { OptionSheet } from './modals/OptionSheet';
import type { Option } from './Option';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  /** Include an option whose value is null to let the user clear the filter. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChip<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const openModal = useOpenModal();
  const selectedLabel = options.find(option => option.value === value)?.label ?? label;
  const isActive = value !== null;
  const color = isActive ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={`${label}: ${selectedLabel}`}
      onPress={() =>
        openModal(<OptionSheet title={label} options={options} value={value} onSelect={onChange} />)
      }
      style={[styles.chip, isActive && styles.active]}
    >
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {isActive ? selectedLabel : label}
      </AppText>
      <Icon icon={ChevronDown} color={color} size="iconSmall" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.card,
  },
  active: { backgroundColor: theme.colors.primary },
  label: { flexShrink: 1 },
});
