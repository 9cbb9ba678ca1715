import { StyleSheet } from 'react-native';
import { theme } from '../../../theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: theme.sizes.touchTarget,
    padding: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surface,
  },
  invalid: { borderColor: theme.colors.danger },
});
