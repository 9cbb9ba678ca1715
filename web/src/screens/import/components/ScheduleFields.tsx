import { Select, SimpleGrid, Text, type ComboboxItem } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useEffect, type ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import { DecimalInput, Section } from '../../../components';
import { useTemplateOptions } from '../../equipment/useTemplateOptions';
import type { MappingValues } from '../mappingValues';
import { STARTER_TEMPLATE_NAME } from '../schedules';

const { intervalHours, intervalDays } = fieldLimits.MachineImportRow;

interface Props {
  form: UseFormReturnType<MappingValues>;
  starterTemplateId: string;
}

export function ScheduleFields({ form, starterTemplateId }: Props): ReactNode {
  const savedOptions = useTemplateOptions();
  const options = savedOptions && addStarterOption(savedOptions, starterTemplateId);
  const onlyTemplateId = options?.length === 1 ? options[0].value : null;
  const { setValues } = form;

  useEffect(() => {
    if (onlyTemplateId && form.values.templateId === null) {
      setValues({ templateId: onlyTemplateId });
    }
  }, [onlyTemplateId, form.values.templateId, setValues]);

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

function addStarterOption(options: ComboboxItem[], starterTemplateId: string): ComboboxItem[] {
  const hasStarter = options.some(
    ({ value, label }) => value === starterTemplateId || label === STARTER_TEMPLATE_NAME,
  );
  return hasStarter
    ? options
    : [...options, { value: starterTemplateId, label: `${STARTER_TEMPLATE_NAME} (new template)` }];
}
