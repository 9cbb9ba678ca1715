import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface RowLabelProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
}

/** The leading part of a row that has `rowStyles.row`. */
export function RowLabel({
  label,
  icon,
  description,
  children,
}: PropsWithChildren<RowLabelProps>): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color="primary" />}
      <View style={rowStyles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {!!description && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.button,
    paddingVertical: theme.spacing.sm,
  },
  text: { flex: 1 },
});
