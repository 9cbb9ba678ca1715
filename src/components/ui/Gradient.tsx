import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { theme } from '../../theme';

interface Props {
  name: keyof typeof theme.gradients;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ name, borderRadius }: Props): ReactElement {
  const gradientId = useId();
  const { colors, endX } = theme.gradients[name];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={endX} y2={1}>
            {colors.map((color, index) => (
              <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
