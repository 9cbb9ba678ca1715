import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui';

const MARKER_STYLES = {
  pending: { suffix: 'pending', color: 'warning' },
  failed: { suffix: 'not sent', color: 'danger' },
} as const;

interface Props {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: string;
  syncMarker: keyof typeof MARKER_STYLES | null;
  onPress?: () => void;
}

/** A row whose value carries a marker while the change behind it is unsent. */
export function SummaryRow({ value, syncMarker, ...rowProps }: Props): ReactElement {
  if (!syncMarker) {
    return <ListRow {...rowProps} value={value} />;
  }
  const { suffix, color } = MARKER_STYLES[syncMarker];
  return <ListRow {...rowProps} value={`${value} · ${suffix}`} valueColor={color} />;
}
