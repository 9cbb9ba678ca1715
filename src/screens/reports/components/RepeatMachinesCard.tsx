import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SummaryReport } from '../../../api/schema';
import { AppText, Card, Divider, ListRow } from '../../../components/ui';
import { formatCount } from '../../../utils/formatCount';

interface Props {
  report: SummaryReport;
}

export function RepeatMachinesCard({ report }: Props): ReactElement {
  const navigation = useNavigation();
  const { repeatMachines, repeatMachineCount } = report;

  return (
    <Card title="Repeat machines" style={styles.card}>
      {repeatMachineCount === 0 && (
        <AppText color="textSecondary">No machine had two calls within 30 days.</AppText>
      )}
      {repeatMachineCount > repeatMachines.length && (
        <AppText variant="detail" color="textSecondary">
          The {repeatMachines.length} with the most calls
        </AppText>
      )}
      {repeatMachines.map(({ machineId, unitNumber, description, callCount }, index) => (
        <Fragment key={machineId}>
          {index > 0 && <Divider />}
          <ListRow
            label={unitNumber}
            description={description}
            value={formatCount(callCount, 'call')}
            onPress={() => navigation.navigate('MachineDetail', { machineId })}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
