import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '../../components/ui';
import { theme } from '../../theme';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={theme.colors.primary}
        style={styles.indicator}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
