import { formatMinutes } from './formatMinutes';

test.each([
  [0, '0 min'],
  [120, '2 h'],
  [65, '1 h 5 min'],
])('formats a duration of %i minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
