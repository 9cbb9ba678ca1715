import { TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { removeContact, type CustomerValues } from '../customerValues';
import { FieldRows } from './FieldRows';

interface Props {
  form: UseFormReturnType<CustomerValues>;
}

export function ContactFields({ form }: Props): ReactNode {
  const contactIds = form.values.contacts.map(contact => contact.id);

  return (
    <FieldRows
      title="Contacts"
      description="People your team can call."
      noun="contact"
      rowIds={contactIds}
      onAdd={id => form.insertListItem('contacts', { id, name: '', phone: '', email: '' })}
      onRemove={index => form.setValues(removeContact(form.values, contactIds[index]))}
      renderInputs={(index, isNew) => (
        <>
          <TextInput
            label="Contact name"
            required
            autoFocus={isNew}
            {...form.getInputProps(`contacts.${index}.name`)}
          />
          <TextInput label="Phone" type="tel" {...form.getInputProps(`contacts.${index}.phone`)} />
          <TextInput
            label="Email"
            type="email"
            {...form.getInputProps(`contacts.${index}.email`)}
          />
        </>
      )}
    />
  );
}
