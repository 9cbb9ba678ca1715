import type { MantineColor } from '@mantine/core';
import type { InventoryPart } from '../../../../src/api/schema';

export function getStockStatus(part: InventoryPart): { label: string; color: MantineColor } {
  if (part.isArchived) {
    return { label: 'Archived', color: 'gray' };
  }
  if (part.hasNegativeStock) {
    return { label: 'Below zero', color: 'red' };
  }
  if (part.needsReorder) {
    return { label: 'Reorder', color: 'yellow' };
  }
  return part.totalQuantity > 0
    ? { label: 'In stock', color: 'green' }
    : { label: 'Out of stock', color: 'gray' };
}
