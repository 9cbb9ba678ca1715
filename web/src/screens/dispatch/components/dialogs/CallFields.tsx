import { Checkbox, Group, Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { PRIORITY_LABELS } from '../../../../../../src/domain/labels';
import { DateTimeInput } from '../../../../components';
import { buildOptions } from '../../../../utils/options';
import type { CallValues } from '../../callValues';
import { CustomerNameInput } from './CustomerNameInput';
import { SitePicker } from './SitePicker';

interface Props {
  form: UseFormReturnType<CallValues>;
  /** A further input beside the priority and due time. */
  children?: ReactNode;
}

export function CallFields({ form, children }: Props): ReactNode {
  return (
    <>
      <SimpleGrid cols={2}>
        <CustomerNameInput form={form} />
        <SitePicker customerId={form.values.customerId} {...form.getInputProps('customerSiteId')} />
      </SimpleGrid>
      <Textarea label="Complaint" required minRows={2} {...form.getInputProps('complaint')} />
      <Checkbox
        label="The machine is down"
        {...form.getInputProps('isMachineDown', { type: 'checkbox' })}
      />
      <Group grow align="flex-start">
        <Select
          label="Priority"
          data={buildOptions(PRIORITY_LABELS)}
          {...form.getInputProps('priority')}
        />
        <DateTimeInput label="Due" {...form.getInputProps('dueAt')} />
        {children}
      </Group>
      <SimpleGrid cols={2}>
        <TextInput label="PO or rental contract" {...form.getInputProps('customerReference')} />
        <Textarea
          label="Site note"
          placeholder="Gate code, directions, who to ask for"
          minRows={1}
          {...form.getInputProps('siteNote')}
        />
      </SimpleGrid>
    </>
  );
}
