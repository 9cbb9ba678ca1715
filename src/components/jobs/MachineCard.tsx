import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MACHINE_STATUS_LABELS } from '../../domain/labels';
import { formatMakeModel } from '../../domain/machines';
import { formatHours } from '../../domain/numbers';
import { useMachine } from '../../hooks';
import { theme } from '../../theme';
import { AppText, Badge, Card, Divider, FieldGrid, TextButton, WrapRow } from '../ui';

interface Props {
  machineId: string;
}

export function MachineCard({ machineId }: Props): ReactElement {
  const navigation = useNavigation();
  const machine = useMachine(machineId);

  if (!machine) {
    return (
      <Card>
        <AppText color="textSecondary">This machine’s details are still downloading.</AppText>
      </Card>
    );
  }
  const { unitNumber, description, serial, status, lastMeterHours } = machine;
  return (
    <Card>
      <WrapRow isJustified>
        <WrapRow>
          <AppText variant="heading">{unitNumber}</AppText>
          {status === 'down' && <Badge label={MACHINE_STATUS_LABELS.down} tone="danger" />}
        </WrapRow>
        <View style={styles.link}>
          <TextButton
            label="Machine History"
            onPress={() => navigation.navigate('MachineDetail', { machineId })}
          />
        </View>
      </WrapRow>
      {description !== '' && <AppText>{description}</AppText>}
      <Divider />
      <FieldGrid
        fields={[
          { label: 'Machine', value: formatMakeModel(machine) },
          { label: 'Serial', value: serial },
          {
            label: 'Last meter',
            value: lastMeterHours === null ? null : formatHours(lastMeterHours),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the row instead of making it taller.
  link: { marginVertical: -theme.spacing.md },
});
