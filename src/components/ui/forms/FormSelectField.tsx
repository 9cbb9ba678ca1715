import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useOpenModal } from '../modals/modalContexts';
import { OptionSheet } from '../modals/OptionSheet';
import type { Option } from '../Option';
import { Touchable } from '../Touchable';
import type { ControlledProps } from './ControlledProps';
import { Field } from './Field';
import { inputStyles } from './inputStyles';

interface Props<Values extends FieldValues> extends ControlledProps<Values> {
  label: string;
  options: Option<string | null>[];
  /** Makes the field required; shown when its value is null. */
  requiredMessage?: string;
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  requiredMessage,
}: Props<Values>): ReactElement {
  const openModal = useOpenModal();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: requiredMessage },
  });
  const selectedLabel = options.find(option => option.value === field.value)?.label ?? 'Choose';

  function openOptions(): void {
    openModal(
      <OptionSheet title={label} options={options} value={field.value} onSelect={field.onChange} />,
    );
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={openOptions}
        style={[inputStyles.box, styles.select, fieldState.invalid && inputStyles.invalid]}
      >
        <AppText color={field.value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {selectedLabel}
        </AppText>
        <Icon icon={ChevronDown} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  select: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
