import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/ui';
import { theme } from '../../../theme';

/** The mark has the same geometry as assets/icon.svg. */
export function Logo(): ReactElement {
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={theme.sizes.logo} height={theme.sizes.logo} viewBox="18 18 72 72">
        <Rect x={18} y={18} width={72} height={72} rx={16} fill={theme.colors.primary} />
        <Path
          fill={theme.colors.onPrimary}
          transform="rotate(45 54 54)"
          d="M49 28V38L54 41.5L59 38V28A13 13 0 0 1 59 52V77A5 5 0 0 1 49 77V52A13 13 0 0 1 49 28Z"
        />
        <Path
          fill={theme.colors.logoAccent}
          d="M53 69.3H72A3 3 0 0 1 72 75.3H53A3 3 0 0 1 53 69.3Z"
        />
      </Svg>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={theme.maxFontScale.compact}>
        Wrenchline
      </AppText>
      <AppText color="textSecondary" style={styles.tagline}>
        Service calls and maintenance
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', gap: theme.spacing.sm },
  tagline: { textAlign: 'center' },
});
