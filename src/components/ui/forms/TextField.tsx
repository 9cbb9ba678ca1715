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
      <View>
        <TextInput
          aria-label={label}
          // VoiceOver ignores live regions, so it reads the error when the invalid field takes the focus.
          accessibilityHint={error || hint}
          placeholderTextColor={theme.colors.textSecondary}
          maxFontSizeMultiplier={theme.maxFontScale.content}
          // iOS scrolls the caret of a multiline input above the keyboard only if the input itself does not scroll.
          scrollEnabled={false}
          style={[
            inputStyles.box,
            styles.input,
            inputProps.multiline && styles.multiline,
            !!trailing && styles.withTrailing,
            !!error && inputStyles.invalid,
          ]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...theme.typography.body, color: theme.colors.text },
  withTrailing: { paddingRight: theme.sizes.touchTarget },
  trailing: { position: 'absolute', top: 1, right: 1, bottom: 1, justifyContent: 'center' },
  multiline: { minHeight: theme.sizes.multilineInput, textAlignVertical: 'top' },
});
