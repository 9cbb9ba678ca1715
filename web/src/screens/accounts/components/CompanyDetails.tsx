import { Select, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import type { CompanySettings } from '../../../../../src/api/schema';
import { Section } from '../../../components';
import { useCompany } from '../../../hooks';
import { listTimeZoneOptions } from '../settingsValues';

interface Props {
  form: UseFormReturnType<CompanySettings>;
}

export function CompanyDetails({ form }: Props): ReactNode {
  const { timeZone } = useCompany();

  return (
    <Section title="Company">
      <SimpleGrid cols={2}>
        <Stack>
          <TextInput label="Company name" required {...form.getInputProps('name')} />
          <Select
            label="Time zone"
            required
            searchable
            allowDeselect={false}
            nothingFoundMessage="Try the nearest large city"
            data={listTimeZoneOptions(timeZone)}
            {...form.getInputProps('timeZone')}
          />
        </Stack>
        <Textarea label="Address on invoices" minRows={5} {...form.getInputProps('address')} />
      </SimpleGrid>
    </Section>
  );
}
