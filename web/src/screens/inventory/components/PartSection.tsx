import type { ReactNode } from 'react';
import type { InventoryPart } from '../../../../../src/api/schema';
import { formatDecimal } from '../../../../../src/domain/numbers';
import { FieldGrid, Section } from '../../../components';
import { useFormatters } from '../../../hooks';

interface Props {
  part: InventoryPart;
}

export function PartSection({ part }: Props): ReactNode {
  const { formatMoney } = useFormatters();
  const formatQuantity = (quantity: number): string => `${formatDecimal(quantity)} ${part.unit}`;

  return (
    <Section title="Details">
      <FieldGrid
        fields={[
          { label: 'On hand', value: formatQuantity(part.totalQuantity) },
          {
            label: 'Reorder point',
            value: part.reorderPoint !== null && formatQuantity(part.reorderPoint),
          },
          { label: 'Cost', value: part.costCents !== null && formatMoney(part.costCents) },
          { label: 'Price', value: part.priceCents !== null && formatMoney(part.priceCents) },
          { label: 'Type', value: part.isFluid ? 'Fluid' : 'Part' },
          { label: 'Barcode', value: part.barcode },
        ]}
      />
    </Section>
  );
}
