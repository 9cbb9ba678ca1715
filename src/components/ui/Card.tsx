import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, style, children }: Props): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderWidth: 1,
    borderColor: theme.colors.surface,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadows.card,
  },
});
