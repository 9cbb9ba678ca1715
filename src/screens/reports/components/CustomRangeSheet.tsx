import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { DateField } from '../../../components/dates/DateField';
import { BottomSheet, Button, useCurrentModal } from '../../../components/ui';
import { createDateRange, type DateRange } from '../../../domain/dateRanges';

interface Props {
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
}

export function CustomRangeSheet({ initialRange, onSelect }: Props): ReactElement {
  const { closeModal } = useCurrentModal();
  const [fromDate, setFromDate] = useState(parseISO(initialRange.from));
  const [toDate, setToDate] = useState(parseISO(initialRange.to));
  const range = createDateRange(fromDate, toDate);
  const isReversed = range.to < range.from;

  function selectRange(): void {
    closeModal();
    onSelect(range);
  }

  return (
    <BottomSheet
      title="Custom range"
      footer={<Button label="Show report" isDisabled={isReversed} onPress={selectRange} />}
    >
      <DateField label="From" mode="date" value={fromDate} onChange={date => setFromDate(date!)} />
      <DateField
        label="To"
        mode="date"
        value={toDate}
        error={isReversed ? 'The end can’t be before the start.' : undefined}
        onChange={date => setToDate(date!)}
      />
    </BottomSheet>
  );
}
