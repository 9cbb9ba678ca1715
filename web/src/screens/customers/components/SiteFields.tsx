import { Select, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import type { CustomerValues } from '../customerValues';
import { FieldRows } from './FieldRows';

interface Props {
  form: UseFormReturnType<CustomerValues>;
}

export function SiteFields({ form }: Props): ReactNode {
  const contactOptions = form.values.contacts
    .filter(contact => contact.name.trim())
    .map(contact => ({ value: contact.id, label: contact.name }));

  return (
    <FieldRows
      title="Sites"
      description="Where the work happens. Technicians can dial the site contact from a call."
      noun="site"
      rowIds={form.values.sites.map(site => site.id)}
      onAdd={id => form.insertListItem('sites', { id, name: '', address: '', contactId: null })}
      onRemove={index => form.removeListItem('sites', index)}
      renderInputs={(index, isNew) => (
        <>
          <TextInput
            label="Site name"
            required
            autoFocus={isNew}
            {...form.getInputProps(`sites.${index}.name`)}
          />
          <TextInput label="Address" {...form.getInputProps(`sites.${index}.address`)} />
          <Select
            label="Site contact"
            clearable
            nothingFoundMessage="Add a contact first"
            data={contactOptions}
            {...form.getInputProps(`sites.${index}.contactId`)}
          />
        </>
      )}
    />
  );
}
