import { randomUUID } from 'node:crypto';
import type { Customer } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';

const CUSTOMERS = [
  ['Ridgeway Builders', 'Tom Keller', 'Alder Street apartments', '2200 Alder St'],
  ['Northfield Paving', 'Rosa Delgado', 'Route 9 resurfacing', '14 Quarry Rd'],
  ['Lakeside Utilities', 'Ben Okafor', 'Pump station 4', '610 Shore Dr'],
  ['Harbor Steel', 'Ingrid Sørensen', 'Pier 6 warehouse', '88 Terminal Way'],
  ['Ōtani & Sons Landscaping', 'Ken Ōtani', 'Cedar Park', '305 Nursery Ln'],
  ['Peña Concrete', 'Lucía Peña', 'Eastgate parking deck', '47 Mill Ave'],
  ['Brightline Electric', 'Sam Whitaker', 'County hospital wing', '920 Commerce Blvd'],
];

export async function seedCustomers(dispatcher: ApiUser): Promise<Customer[]> {
  const customers: Customer[] = [];
  for (const [index, [name, contactName, siteName, street]] of CUSTOMERS.entries()) {
    const contactId = randomUUID();
    const changes = await dispatcher.applyOperation('saveCustomer', {
      id: randomUUID(),
      name,
      billingAddress: `PO Box ${410 + index * 37}\nTacoma, WA 98401`,
      billingEmail: `payables@customer${index + 1}.example`,
      contacts: [{ id: contactId, name: contactName, phone: `253-555-01${index}4`, email: '' }],
      sites: [{ id: randomUUID(), name: siteName, address: `${street}, Tacoma, WA`, contactId }],
    });
    customers.push(...changes.customers);
  }
  return customers;
}
