import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { theme } from '../../../theme';
import { Field, type FieldProps } from './Field';
import { inputStyles } from './inputStyles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.textSecondary}
          maxFontSizeMultiplier={theme.maxFontScale.content}
          // iOS scrolls the caret of a multiline input above the keyboard only if the input itself does not scroll.
          scrollEnabled={false}
          style={[
            inputStyles.box,
            styles.input,
            inputProps.multiline && styles.multiline,
            !!error && inputStyles.invalid,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  input: { ...theme.typography.body, flex: 1, minWidth: 0, color: theme.colors.text },
  multiline: { minHeight: theme.sizes.multilineInput, textAlignVertical: 'top' },
});
