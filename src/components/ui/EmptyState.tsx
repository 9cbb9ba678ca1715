import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** The empty, no-match or error state of a list or screen. */
export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color="primary" size="iconLarge" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.xl,
  },
  iconTile: {
    padding: theme.spacing.lg,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.primaryTint,
  },
  text: { textAlign: 'center' },
  action: { minWidth: '65%' },
});
