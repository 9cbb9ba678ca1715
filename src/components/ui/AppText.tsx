import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { theme, type ColorName, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={theme.maxFontScale.content}
      style={[theme.typography[variant], { color: theme.colors[color] }, style]}
      {...textProps}
    />
  );
}
