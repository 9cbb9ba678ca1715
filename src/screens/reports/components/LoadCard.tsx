import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TechnicianLoad } from '../../../api/schema';
import { AppText, Card, ProgressBar, WrapRow } from '../../../components/ui';
import { theme } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { countOpenJobs } from '../../../domain/reportFigures';

interface Props {
  loads: TechnicianLoad[];
}

export function LoadCard({ loads }: Props): ReactElement {
  const highestCount = Math.max(1, ...loads.map(countOpenJobs));
  return (
    <Card title="Load per technician">
      {loads.length === 0 && (
        <AppText color="textSecondary">Technicians appear here once they have accounts.</AppText>
      )}
      {loads.map(load => (
        <View key={load.userId} accessible style={styles.row}>
          <WrapRow isJustified>
            <AppText>{load.name}</AppText>
            <AppText variant="detail" color="textSecondary">
              {formatCount(load.callCount, 'call')} · {load.pmJobCount} PM
            </AppText>
          </WrapRow>
          <ProgressBar fraction={countOpenJobs(load) / highestCount} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: theme.spacing.xs, paddingBottom: theme.spacing.xs },
});
