import type { ReactElement } from 'react';
import { FilterChip, useOpenModal, type Option } from '../../../components/ui';
import { RANGE_PRESET_LABELS, type DateRange, type RangePreset } from '../../../domain/dateRanges';
import { CustomRangeSheet } from './CustomRangeSheet';

type RangeChoice = RangePreset | 'custom';

const OPTIONS: Option<RangeChoice>[] = [
  ...Object.entries(RANGE_PRESET_LABELS).map(([value, label]) => ({
    value: value as RangePreset,
    label,
  })),
  { value: 'custom', label: 'Custom range' },
];

interface Props {
  value: RangeChoice;
  /** The dates from which a custom range starts. */
  range: DateRange;
  onChange: (selection: RangePreset | DateRange) => void;
}

export function RangeChip({ value, range, onChange }: Props): ReactElement {
  const openModal = useOpenModal();

  function selectChoice(choice: RangeChoice): void {
    if (choice === 'custom') {
      openModal(<CustomRangeSheet initialRange={range} onSelect={onChange} />);
    } else {
      onChange(choice);
    }
  }

  return <FilterChip label="Date range" options={OPTIONS} value={value} onChange={selectChoice} />;
}
