import { Select, SimpleGrid } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { Section } from '../../../components';
import { useFormatters } from '../../../hooks';
import type { MappingValues } from '../mappingValues';
import { parseDate, type DateOrder } from '../parsing/dates';
import type { InferredNotation } from '../parsing/notation';
import { parseNumber } from '../parsing/numbers';

interface Props {
  form: UseFormReturnType<MappingValues>;
  notation: InferredNotation;
}

/** Asks about the dates and numbers that nothing in the file settles. */
export function NotationFields({ form, notation }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const dateCell = notation.dateOrder.ambiguousCell;
  const numberCell = notation.decimalSeparator.ambiguousCell;
  if (!dateCell && !numberCell) {
    return null;
  }

  function describeDate(text: string, dateOrder: DateOrder): string {
    const date = parseDate(text, dateOrder);
    return date ? formatDate(date) : text;
  }

  return (
    <Section title="How does this file write dates and numbers?">
      <SimpleGrid cols={2}>
        {dateCell && (
          <Select
            label={`${dateCell.text} on line ${dateCell.line} means`}
            description="Your answer applies to every date in the file."
            placeholder="Choose one"
            required
            data={[
              {
                value: 'monthFirst',
                label: `${describeDate(dateCell.text, 'monthFirst')} (month first)`,
              },
              {
                value: 'dayFirst',
                label: `${describeDate(dateCell.text, 'dayFirst')} (day first)`,
              },
            ]}
            {...form.getInputProps('dateOrder')}
          />
        )}
        {numberCell && (
          <Select
            label={`${numberCell.text} on line ${numberCell.line} means`}
            description="Your answer applies to every such number in the file."
            placeholder="Choose one"
            required
            data={[
              {
                value: '.',
                label: `${parseNumber(numberCell.text, '.')} (decimals follow a period)`,
              },
              {
                value: ',',
                label: `${parseNumber(numberCell.text, ',')} (decimals follow a comma)`,
              },
            ]}
            {...form.getInputProps('decimalSeparator')}
          />
        )}
      </SimpleGrid>
    </Section>
  );
}
