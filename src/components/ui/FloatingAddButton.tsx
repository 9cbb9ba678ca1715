import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** For tab screens, where the tab bar covers the bottom inset. */
export function FloatingAddButton({ label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Gradient name="primary" borderRadius={theme.radius.lg} />
      <Icon icon={Plus} color="onPrimary" size="iconLarge" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: theme.spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.sizes.floatingButton,
    height: theme.sizes.floatingButton,
    borderRadius: theme.radius.lg,
    boxShadow: theme.shadows.primary,
  },
});
