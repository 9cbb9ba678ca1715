import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/ui';
import { theme } from '../theme';
import { TABS, type TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, theme.spacing.md) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as TabName];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon icon={icon} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the last color of the screen's gradient.
  container: {
    paddingHorizontal: theme.spacing.md,
    backgroundColor: theme.gradients.screen.colors[2],
  },
  bar: {
    flexDirection: 'row',
    padding: theme.spacing.xs,
    borderRadius: theme.radius.xl,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.bar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.xl - theme.spacing.xs,
  },
  selected: { backgroundColor: theme.colors.primaryTint },
});
