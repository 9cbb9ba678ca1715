import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PartUsage } from '../../../api/schema';
import { SyncMarker } from '../../../components/sync';
import { AppText, IconButton, useConfirmedAction } from '../../../components/ui';
import { formatDecimal } from '../../../domain/numbers';
import { useSaveOperation } from '../../../hooks';
import { theme } from '../../../theme';

interface Props {
  part: PartUsage;
  isReadOnly: boolean;
}

export function PartUsageRow({ part, isReadOnly }: Props): ReactElement {
  const saveOperation = useSaveOperation();
  const runConfirmedAction = useConfirmedAction();
  const quantity = `${formatDecimal(part.quantity)} ${part.unit}`;

  function removePart(): Promise<boolean> {
    return runConfirmedAction({
      title: 'Remove this part?',
      message: `${part.name}, ${quantity}`,
      confirmLabel: 'Remove',
      successMessage: 'Part removed',
      action: () => saveOperation('removePart', { jobId: part.jobId, partId: part.id }),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{part.name}</AppText>
        <AppText color="textSecondary">
          {[quantity, part.partNumber, part.isFluid && 'Fluid'].filter(Boolean).join(' · ')}
        </AppText>
        <SyncMarker recordId={part.id} />
      </View>
      {!isReadOnly && (
        <IconButton
          icon={Trash}
          label={`Remove ${part.name}`}
          color="danger"
          onPress={removePart}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.spacing.md },
  text: { flex: 1, gap: theme.spacing.xs },
});
