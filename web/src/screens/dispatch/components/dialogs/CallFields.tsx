import { Checkbox, Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { PRIORITY_LABELS } from '../../../../../../src/domain/labels';
import { DateTimeInput } from '../../../../components';
import type { CallValues } from '../../callValues';
import { buildOptions } from '../../jobLabels';
import { CustomerNameInput } from './CustomerNameInput';
import { SitePicker } from './SitePicker';

interface Props {
  form: UseFormReturnType<CallValues>;
  /** A further input for the grid. */
  children?: ReactNode;
}

export function CallFields({ form, children }: Props): ReactNode {
  return (
    <>
      <CustomerNameInput form={form} />
      <SitePicker customerId={form.values.customerId} {...form.getInputProps('customerSiteId')} />
      <Textarea label="Complaint" required minRows={2} {...form.getInputProps('complaint')} />
      <Checkbox
        label="The machine is down"
        {...form.getInputProps('isMachineDown', { type: 'checkbox' })}
      />
      <SimpleGrid cols={2}>
        <Select
          label="Priority"
          data={buildOptions(PRIORITY_LABELS)}
          {...form.getInputProps('priority')}
        />
        <DateTimeInput label="Due" {...form.getInputProps('dueAt')} />
        <TextInput label="PO or rental contract" {...form.getInputProps('customerReference')} />
        {children}
      </SimpleGrid>
      <Textarea
        label="Site note"
        placeholder="Gate code, directions, who to ask for"
        minRows={1}
        {...form.getInputProps('siteNote')}
      />
    </>
  );
}
