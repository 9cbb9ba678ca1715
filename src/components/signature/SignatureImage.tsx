import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import type { SignaturePath } from '../../api/schema';
import { theme } from '../../theme';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from './signaturePath';

interface Props {
  path: SignaturePath;
  accessibilityLabel?: string;
}

export function SignatureImage({ path, accessibilityLabel = 'Signature' }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Line
          x1={60}
          y1={320}
          x2={940}
          y2={320}
          stroke={theme.colors.inputBorder}
          strokeWidth={3}
        />
        {path !== '' && (
          <Path
            d={path}
            fill="none"
            stroke={theme.colors.text}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surface,
  },
});
