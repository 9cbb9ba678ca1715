import { Select, SimpleGrid, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import { MAX_PAGE_SIZE } from '../../../api/requests';
import { DecimalInput, Section } from '../../../components';
import { useApiQuery } from '../../../hooks';
import type { MappingValues } from '../mappingValues';
import { STARTER_TEMPLATE_NAME } from '../schedules';

const { intervalHours, intervalDays } = fieldLimits.MachineImportRow;

interface Props {
  form: UseFormReturnType<MappingValues>;
  starterTemplateId: string;
}

export function ScheduleFields({ form, starterTemplateId }: Props): ReactNode {
  const { data } = useApiQuery('/templates', { query: { pageSize: MAX_PAGE_SIZE } });
  const options = (data?.items ?? []).map(template => ({
    value: template.id,
    label: template.name,
  }));
  if (
    data &&
    !options.some(
      ({ value, label }) => value === starterTemplateId || label === STARTER_TEMPLATE_NAME,
    )
  ) {
    options.push({ value: starterTemplateId, label: `${STARTER_TEMPLATE_NAME} (new template)` });
  }

  return (
    <Section title="Which service is the last PM?">
      <Text c="dimmed" mb="sm">
        Each machine with a last PM or an interval in the file gets this schedule. An interval in
        the file replaces the one you enter here.
      </Text>
      <SimpleGrid cols={3}>
        <Select
          label="PM template"
          placeholder="Choose a template"
          required
          data={options}
          {...form.getInputProps('templateId')}
        />
        <DecimalInput
          label="Due every (hours)"
          min={intervalHours.minimum}
          max={intervalHours.maximum}
          {...form.getInputProps('intervalHours')}
        />
        <DecimalInput
          label="Due every (days)"
          min={intervalDays.minimum}
          max={intervalDays.maximum}
          maxFractionDigits={0}
          {...form.getInputProps('intervalDays')}
        />
      </SimpleGrid>
    </Section>
  );
}
