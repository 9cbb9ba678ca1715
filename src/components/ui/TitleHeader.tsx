import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab's screen. */
export function TitleHeader({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={theme.maxFontScale.compact}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: theme.sizes.touchTarget + 2 * theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
});
