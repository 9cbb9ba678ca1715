import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import type { InventoryPart } from '../../../../../src/api/schema';
import { getStockStatus } from '../stockStatus';

interface Props {
  part: InventoryPart;
}

export function StockBadge({ part }: Props): ReactNode {
  const { label, color } = getStockStatus(part);
  return <Badge color={color}>{label}</Badge>;
}
