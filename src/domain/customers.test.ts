import { findCustomerByName, findPhoneContact, getDialUrl, searchCustomers } from './customers';

const harborSteel = { name: 'Harbor Steel', isArchived: false };

test('suggests no archived customer', () => {
  expect(searchCustomers([{ ...harborSteel, isArchived: true }], 'harbor')).toEqual([]);
});

test('finds a customer by name, ignoring case and surrounding spaces', () => {
  expect(findCustomerByName([harborSteel], ' harbor steel ')).toBe(harborSteel);
});

test('finds no customer when two share the name', () => {
  expect(findCustomerByName([harborSteel, { ...harborSteel }], 'Harbor Steel')).toBeUndefined();
});

test.each([
  ['site', 'site'],
  ['noPhone', 'office'],
])('for a site whose contact is %s, dials %s', (contactId, expectedId) => {
  const contacts = [
    { id: 'noPhone', phone: '' },
    { id: 'office', phone: '555-0100' },
    { id: 'site', phone: '555-0101' },
  ];

  expect(findPhoneContact({ contacts }, { contactId }).id).toBe(expectedId);
});

test.each([
  ['+1 (503) 555-0142', 'tel:+15035550142'],
  ['503.555.0142 ext. 12', 'tel:5035550142'],
  ['ask at the gate', null],
])('converts the phone number "%s" to %s', (phone, expected) => {
  expect(getDialUrl(phone)).toBe(expected);
});
