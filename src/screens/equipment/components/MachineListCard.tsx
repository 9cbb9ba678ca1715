import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { MachineFields } from '../../../components/jobs';
import { SyncMarker } from '../../../components/sync';
import { AppText, Card, Divider, Touchable, WrapRow } from '../../../components/ui';
import { MachineStatusBadge } from './MachineStatusBadge';

interface Props {
  machine: Machine;
}

export const MachineListCard = memo(function MachineListCardContent({
  machine,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('MachineDetail', { machineId: machine.id })}>
      <Card>
        <WrapRow isJustified>
          <AppText variant="heading">{machine.unitNumber}</AppText>
          <MachineStatusBadge status={machine.status} />
        </WrapRow>
        {machine.description !== '' && <AppText numberOfLines={2}>{machine.description}</AppText>}
        <Divider />
        <MachineFields machine={machine} />
        <SyncMarker recordId={machine.id} />
      </Card>
    </Touchable>
  );
});
