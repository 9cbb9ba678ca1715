import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../../theme';
import { AppText, Button, Gradient, Touchable } from '../../ui';

interface Props {
  time: ReactNode;
  caption: string;
  action: { label: string; accessibilityLabel: string; onPress: () => unknown };
  onPress?: () => void;
}

export function TimerPanel({ time, caption, action, onPress }: Props): ReactElement {
  const summary = (
    <>
      <AppText
        role="timer"
        variant="display"
        color="onPrimary"
        maxFontSizeMultiplier={theme.maxFontScale.compact}
        style={styles.time}
      >
        {time}
      </AppText>
      <AppText
        color="onPrimary"
        numberOfLines={2}
        maxFontSizeMultiplier={theme.maxFontScale.compact}
      >
        {caption}
      </AppText>
    </>
  );

  return (
    <View style={styles.panel}>
      <Gradient name="primary" borderRadius={theme.radius.lg} />
      <View style={styles.summary}>
        {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      </View>
      <View style={styles.action}>
        <Button variant="surface" {...action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.lg,
    boxShadow: theme.shadows.primary,
  },
  summary: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  action: { minWidth: 2 * theme.sizes.touchTarget },
});
