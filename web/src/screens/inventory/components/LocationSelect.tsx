import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import type { StockLevel } from '../../../../../src/api/schema';
import { formatDecimal } from '../../../../../src/domain/numbers';
import { useUsers } from '../../../hooks';
import { formatLocation, getTruckUserId, SHOP_LOCATION } from '../locations';

interface Props extends Omit<SelectProps, 'data'> {
  /** Shows one part's quantity at each location, and adds former technicians' trucks that hold it. */
  levels?: StockLevel[];
}

export function LocationSelect({ levels, ...selectProps }: Props): ReactNode {
  const findLevel = (location: string): StockLevel | undefined =>
    levels?.find(level => level.truckUserId === getTruckUserId(location));
  const truckUsers = useUsers().users.filter(
    user => (user.active && user.role === 'technician') || findLevel(user.id),
  );
  const options = [{ id: SHOP_LOCATION, name: '' }, ...truckUsers].map(({ id, name }) => ({
    value: id,
    label: levels
      ? `${formatLocation(name)} (${formatDecimal(findLevel(id)?.quantity ?? 0)} on hand)`
      : formatLocation(name),
  }));

  return <Select {...selectProps} allowDeselect={false} data={options} />;
}
