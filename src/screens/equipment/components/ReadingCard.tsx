import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeterReading } from '../../../api/schema';
import { useVoidReading } from '../../../components/jobs';
import { SyncMarker } from '../../../components/sync';
import { AppText, Badge, Card, Touchable } from '../../../components/ui';
import { formatHours } from '../../../domain/numbers';
import { canVoidReading } from '../../../domain/readings';
import { useCurrentUser, useUser } from '../../../hooks';
import { theme } from '../../../theme';
import { formatDate } from '../../../utils/formatTime';

interface Props {
  reading: MeterReading;
}

export const ReadingCard = memo(function ReadingCardContent({ reading }: Props): ReactElement {
  const user = useCurrentUser();
  const author = useUser(reading.byUserId);
  const voidReading = useVoidReading();
  const { isVoided, replacedMeterHours } = reading;
  const hoursText = formatHours(reading.hours);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText
          variant="heading"
          color={isVoided ? 'textSecondary' : 'text'}
          style={isVoided && styles.voided}
        >
          {hoursText}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {[formatDate(reading.takenAt), author?.name].filter(Boolean).join(' · ')}
        </AppText>
        {replacedMeterHours !== null && (
          <AppText variant="detail">
            New meter. The old one read {formatHours(replacedMeterHours)}.
          </AppText>
        )}
        <SyncMarker recordId={reading.id} />
      </View>
      {isVoided && <Badge label="Voided" tone="neutral" />}
      {canVoidReading(reading, user) && (
        <Touchable
          aria-label={`Void ${hoursText}`}
          onPress={() => voidReading(reading)}
          style={styles.button}
        >
          <AppText variant="bodyStrong" color="primary">
            Void
          </AppText>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.spacing.md },
  text: { flex: 1, gap: theme.spacing.xs },
  voided: { textDecorationLine: 'line-through' },
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});
