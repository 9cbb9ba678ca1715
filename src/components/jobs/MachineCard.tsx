import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MACHINE_STATUS_LABELS } from '../../domain/labels';
import { useMachine } from '../../hooks';
import { theme } from '../../theme';
import { AppText, Badge, Card, Divider, TextButton, WrapRow } from '../ui';
import { MachineFields } from './MachineFields';

interface Props {
  machineId: string;
  footer?: ReactNode;
}

export function MachineCard({ machineId, footer }: Props): ReactElement {
  const navigation = useNavigation();
  const machine = useMachine(machineId);

  if (!machine) {
    return (
      <Card>
        <AppText color="textSecondary">This machine’s details are still downloading.</AppText>
      </Card>
    );
  }
  const { unitNumber, description, status } = machine;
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
      <MachineFields machine={machine} />
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the row instead of making it taller.
  link: { marginVertical: -theme.spacing.md },
});
