import type { CustomerDetail, SaveCustomerPayload } from '../../../../src/api/schema';

export type CustomerValues = Required<SaveCustomerPayload>;

export function buildBlankCustomer(id: string): CustomerValues {
  return {
    id,
    name: '',
    billingAddress: '',
    billingEmail: '',
    paymentTermsDays: null,
    isTaxExempt: false,
    contacts: [],
    sites: [],
  };
}

export function getCustomerValues(customer: CustomerDetail): CustomerValues {
  const { id, name, billingAddress, billingEmail, paymentTermsDays, isTaxExempt, contacts, sites } =
    customer;
  return { id, name, billingAddress, billingEmail, paymentTermsDays, isTaxExempt, contacts, sites };
}

/** Also removes the contact from the sites that name it. */
export function removeContact(values: CustomerValues, contactId: string): CustomerValues {
  return {
    ...values,
    contacts: values.contacts.filter(contact => contact.id !== contactId),
    sites: values.sites.map(site =>
      site.contactId === contactId ? { ...site, contactId: null } : site,
    ),
  };
}
