import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { theme, type ColorName } from '../../theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** Decorative: the adjacent text or the parent control carries the accessible name. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 'icon' }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={theme.colors[color]} size={theme.sizes[size]} />
    </View>
  );
}
