import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { theme } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Presses are ignored while a returned promise is pending, so a double tap saves once. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum touch target and pressed feedback. */
export function Touchable({ onPress, style, ...pressableProps }: Props): ReactElement {
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: theme.sizes.touchTarget, minWidth: theme.sizes.touchTarget },
  pressed: { opacity: theme.opacity.pressed },
});
