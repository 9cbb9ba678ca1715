import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { AppText } from './AppText';

export interface GridField {
  label: string;
  value: string | null | undefined;
}

interface Props {
  fields: GridField[];
}

/** Labelled values in a row that wraps. An empty value shows a dash. */
export function FieldGrid({ fields }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {fields.map(({ label, value }) => (
        <View key={label} style={styles.field}>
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
});
