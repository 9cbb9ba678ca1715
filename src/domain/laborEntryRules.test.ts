import { addHours } from 'date-fns/addHours';
import { canCorrectLaborEntry, getLaborRangeError } from './laborEntryRules';

const currentTime = Date.parse('2027-03-15T12:00:00Z');

test.each([
  [-24, 0, undefined],
  [-1, -1, 'The end must be after the start.'],
  [-25, 0, 'One entry can cover at most 24 hours.'],
  [0, 1, 'The end can’t be in the future.'],
])('a range from %i to %i hours from now has the error %s', (startOffset, endOffset, expected) => {
  const actual = getLaborRangeError(
    addHours(currentTime, startOffset),
    addHours(currentTime, endOffset),
    currentTime,
  );

  expect(actual).toBe(expected);
});

test.each([
  ['technician', 'author', true],
  ['technician', 'other', false],
  ['dispatcher', 'other', true],
])('permission of a %s with id "%s" to correct an entry is %s', (role, id, expected) => {
  const entry = { userId: 'author', endAt: '2027-03-15T11:00:00Z' };

  expect(canCorrectLaborEntry(entry, { id, role })).toBe(expected);
});
