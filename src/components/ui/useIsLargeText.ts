import { useWindowDimensions } from 'react-native';
import { theme } from '../../theme';

/** Reports whether the system font scale leaves no room for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > theme.maxFontScale.compact;
}
