import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';
import { useIsLargeText } from './useIsLargeText';

export interface GridField {
  label: string;
  value: string | null | undefined;
}

interface Props {
  fields: GridField[];
}

/** Labelled values in a row that wraps. An empty value shows a dash. */
export function FieldGrid({ fields }: Props): ReactElement {
  // Four fields rarely fit one row, and two rows of two read better than three and one.
  const hasTwoColumns = !useIsLargeText() && fields.length === 4;
  return (
    <View style={styles.grid}>
      {fields.map(({ label, value }) => (
        <View key={label} style={[styles.field, hasTwoColumns && styles.halfWidth]}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label">{value || '–'}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.lg,
    rowGap: theme.spacing.sm,
  },
  field: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { flexBasis: '45%' },
});
