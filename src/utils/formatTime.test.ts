import { formatAge, formatDayOrTime, formatElapsedTime } from './formatTime';

const currentTime = new Date(2027, 2, 15, 10, 0).getTime();

test.each([
  [-5, '0:00:00'],
  [2538, '0:42:18'],
  [90_061, '25:01:01'],
])('formats %i elapsed seconds as %s', (seconds, expected) => {
  expect(formatElapsedTime(currentTime - seconds * 1000, currentTime)).toBe(expected);
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [1439, '23 h'],
  [1440, '1 day'],
  [2880, '2 days'],
])('formats an age of %i minutes as %s', (minutes, expected) => {
  expect(formatAge(currentTime - minutes * 60_000, currentTime)).toBe(expected);
});

test.each([
  [14, 'Yesterday'],
  [15, '2:00 PM'],
  [16, 'Tomorrow'],
  [20, 'Mar 20'],
])('on March 15, formats 2 PM on March %i as %s', (day, expected) => {
  expect(formatDayOrTime(new Date(2027, 2, day, 14, 0), currentTime)).toBe(expected);
});
