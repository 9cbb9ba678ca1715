import Eraser from 'lucide-react-native/icons/eraser';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { SignaturePath } from '../../api/schema';
import { AppText, TextButton, WrapRow } from '../ui';
import { SignatureImage } from './SignatureImage';
import { extendStroke, SIGNATURE_WIDTH, startStroke } from './signaturePath';

interface Props {
  value: SignaturePath;
  onChange: (path: SignaturePath) => void;
}

export function SignaturePad({ value, onChange }: Props): ReactElement {
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  // Several gesture events can arrive between two renders.
  const latestPath = useRef(value);
  useLayoutEffect(() => {
    latestPath.current = value;
  }, [value]);

  function updatePath(path: SignaturePath): void {
    latestPath.current = path;
    onChange(path);
  }

  const drawGesture = usePanGesture({
    // Immediate activation keeps an enclosing ScrollView from taking the touch.
    minDistance: 0,
    maxPointers: 1,
    runOnJS: true,
    onBegin: point => updatePath(startStroke(latestPath.current, point, padWidth)),
    onUpdate: point => updatePath(extendStroke(latestPath.current, point, padWidth)),
  });

  return (
    <View onLayout={event => setPadWidth(event.nativeEvent.layout.width)}>
      <GestureDetector gesture={drawGesture}>
        <View collapsable={false}>
          <SignatureImage path={value} accessibilityLabel="Signature pad" />
        </View>
      </GestureDetector>
      <WrapRow isJustified>
        <AppText variant="detail" color="textSecondary">
          Sign above the line
        </AppText>
        <TextButton icon={Eraser} label="Clear" onPress={() => updatePath('')} />
      </WrapRow>
    </View>
  );
}
