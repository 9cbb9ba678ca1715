import { MultiSelect, Select, SimpleGrid, type ComboboxItem } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import { DecimalInput, TechnicianPicker } from '../../../components';
import { useTemplateOptions } from '../useTemplateOptions';

const { intervalHours, intervalDays, includedScheduleIds } = fieldLimits.CreateSchedulePayload;

export interface ScheduleValues {
  templateId: string | null;
  intervalHours: number | null;
  intervalDays: number | null;
  assigneeId: string | null;
  /** Values of `includedOptions`. */
  includedIds: string[];
}

interface Props {
  includedOptions: ComboboxItem[];
  getInputProps(path: keyof ScheduleValues): GetInputPropsReturnType;
}

export function ScheduleFields({ includedOptions, getInputProps }: Props): ReactNode {
  const templateOptions = useTemplateOptions();

  return (
    <>
      <Select
        label="PM template"
        placeholder="Choose a template"
        required
        searchable
        openOnFocus={false}
        data-autofocus
        data={templateOptions}
        nothingFoundMessage="None found. Create one under PM templates."
        {...getInputProps('templateId')}
      />
      <SimpleGrid cols={2}>
        <DecimalInput
          label="Interval in hours"
          description="By the hour meter"
          min={intervalHours.minimum}
          max={intervalHours.maximum}
          {...getInputProps('intervalHours')}
        />
        <DecimalInput
          label="Interval in days"
          description="With both, whichever comes first"
          min={intervalDays.minimum}
          max={intervalDays.maximum}
          maxFractionDigits={0}
          {...getInputProps('intervalDays')}
        />
      </SimpleGrid>
      <TechnicianPicker
        label="Technician"
        description="Gets each new PM job"
        {...getInputProps('assigneeId')}
      />
      {includedOptions.length > 0 && (
        <MultiSelect
          label="Includes"
          description="Smaller services that are done with this one, on the same checklist"
          data={includedOptions}
          maxValues={includedScheduleIds.maxItems}
          hidePickedOptions
          {...getInputProps('includedIds')}
        />
      )}
    </>
  );
}
