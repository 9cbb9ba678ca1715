import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { countFilledCells, HEADER_SEARCH_ROW_COUNT } from '../parsing/columnMapping';
import type { Sheet } from '../parsing/readSheets';

interface Props {
  sheets: Sheet[];
  sheetIndex: number;
  headerIndex: number;
  onChange(sheetIndex: number, headerIndex?: number): void;
}

export function SheetFields({ sheets, sheetIndex, headerIndex, onChange }: Props): ReactNode {
  const headerOptions = sheets[sheetIndex].rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .flatMap((row, index) =>
      countFilledCells(row) > 0
        ? { value: String(index), label: `Headings on line ${index + 1}` }
        : [],
    );

  return (
    <>
      {sheets.length > 1 && (
        <Select
          aria-label="Sheet"
          w={180}
          data={sheets.map(({ name }, index) => ({
            value: String(index),
            label: `Sheet: ${name}`,
          }))}
          value={String(sheetIndex)}
          onChange={value => onChange(Number(value))}
        />
      )}
      <Select
        aria-label="Line with headings"
        w={180}
        data={[{ value: '-1', label: 'No headings' }, ...headerOptions]}
        value={String(headerIndex)}
        onChange={value => onChange(sheetIndex, Number(value))}
      />
    </>
  );
}
