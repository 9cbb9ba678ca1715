import { getLaborMinutes } from './labor';

test('a started minute counts as a whole one', () => {
  expect(getLaborMinutes('2026-03-02T08:00:00Z', '2026-03-02T08:01:01Z')).toBe(2);
});

test('exactly 60 seconds is one minute', () => {
  expect(getLaborMinutes('2026-03-02T08:00:00Z', '2026-03-02T08:01:00Z')).toBe(1);
});

test('the hour skipped by the spring clock change is not labor', () => {
  expect(getLaborMinutes('2026-03-08T01:30:00-08:00', '2026-03-08T03:30:00-07:00')).toBe(60);
});

test('an end before the start gives zero minutes', () => {
  expect(getLaborMinutes('2026-03-02T08:00:00Z', '2026-03-02T07:00:00Z')).toBe(0);
});
