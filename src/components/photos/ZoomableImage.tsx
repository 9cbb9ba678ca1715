import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

type Transform = { scale: number; x: number; y: number };

const IDENTITY_TRANSFORM: Transform = { scale: 1, x: 0, y: 0 };

interface Props {
  uri: string;
  accessibilityLabel: string;
}

export function ZoomableImage({ uri, accessibilityLabel }: Props): ReactElement {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  /** Limits the translation so that the scaled view still covers the viewport. */
  const clampTranslation = ({ scale, x, y }: Transform): Transform => {
    'worklet';
    const maxX = (viewport.get().width * (scale - 1)) / 2;
    const maxY = (viewport.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Multiplies the scale by `factor` while the image point at the focus stays there. */
  const computeZoom = (factor: number, focalX: number, focalY: number): Transform => {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const offsetX = focalX - viewport.get().width / 2;
    const offsetY = focalY - viewport.get().height / 2;
    return clampTranslation({
      scale,
      x: offsetX + (current.x - offsetX) * ratio,
      y: offsetY + (current.y - offsetY) * ratio,
    });
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      transform.set(computeZoom(scaleChange, focalX, focalY)),
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(isZoomed ? IDENTITY_TRANSFORM : computeZoom(DOUBLE_TAP_SCALE, x, y)),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={event => viewport.set(event.nativeEvent.layout)} style={styles.viewport}>
        <Animated.Image
          source={{ uri }}
          accessible
          accessibilityLabel={accessibilityLabel}
          resizeMode="contain"
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
