import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../../theme';
import { Card } from '../Card';

/** A card of related fields. */
export function FormSection({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.lg },
});
