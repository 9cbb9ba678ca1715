import { Badge, Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { NonBillableSettlement } from '../../../../../src/api/schema';
import { useFormatters, useOperation } from '../../../hooks';
import { BILLING_TYPE_LABELS } from '../labels';

interface Props {
  settlement: NonBillableSettlement;
}

export function NonBillableRow({ settlement }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const undoNonBillable = useOperation('undoNonBillable');

  return (
    <Group gap="xs">
      <Badge color="gray">{BILLING_TYPE_LABELS[settlement.billingType]}</Badge>
      {settlement.isDamageWaived && <Badge color="yellow">Damage waived</Badge>}
      <Text c="dimmed" flex={1}>
        {formatDate(settlement.createdAt)}
      </Text>
      <Button
        variant="subtle"
        size="compact-sm"
        loading={undoNonBillable.isPending}
        onClick={() =>
          undoNonBillable.trySend(
            { settlementId: settlement.id },
            { successMessage: 'Back in Ready to bill' },
          )
        }
      >
        Undo
      </Button>
    </Group>
  );
}
