import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  valueColor?: ColorName;
  /** Without it the row is plain text. */
  onPress?: () => void;
}

export function ListRow({
  label,
  icon,
  description,
  value,
  valueColor = 'textSecondary',
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color="primary" />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {!!description && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="detail" color={valueColor} style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.button,
    paddingVertical: theme.spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
