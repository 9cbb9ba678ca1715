import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, useIsLargeText } from '../../../components/ui';
import { theme } from '../../../theme';

interface Props {
  label: string;
  value: string;
  caption: string;
}

export function FigureCard({ label, value, caption }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={isLargeText ? styles.fullWidth : styles.halfWidth}>
      <View accessible role="group" aria-label={`${label}: ${value}. ${caption}`}>
        <AppText variant="display" color="primaryDark">
          {value}
        </AppText>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%', paddingRight: theme.spacing.xs },
  fullWidth: { flexBasis: '100%' },
});
