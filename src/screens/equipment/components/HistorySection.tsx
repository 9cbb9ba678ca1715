import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '../../../components/ui';
import { theme } from '../../../theme';

interface Props {
  title: string;
  children: ReactNode;
}

export function HistorySection({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Divider />
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: theme.spacing.sm },
});
