import type { Customer, CustomerContact, CustomerSite } from '../api/schema';
import { normalizeText } from './textSearch';

export function searchCustomers(customers: Customer[], text: string): Customer[] {
  const key = normalizeText(text);
  return customers.filter(
    ({ name, isArchived }) => !isArchived && name.toLowerCase().includes(key),
  );
}

/** Returns undefined unless exactly one active customer has the name. */
export function findCustomerByName(customers: Customer[], name: string): Customer | undefined {
  const key = normalizeText(name);
  const matches = searchCustomers(customers, key).filter(
    customer => customer.name.toLowerCase() === key,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns the site's contact, or else the customer's first contact that has a phone number. */
export function findPhoneContact(
  customer: Customer,
  site: CustomerSite | undefined,
): CustomerContact | undefined {
  const contacts = customer.contacts.filter(contact => getDialUrl(contact.phone) !== null);
  return contacts.find(contact => contact.id === site?.contactId) ?? contacts[0];
}

/** Uses the first number in `phone`, so that an extension or a remark is not dialed. */
export function getDialUrl(phone: string): string | null {
  const number = /\+?\d[\d\s().-]*/.exec(phone)?.[0];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}
