import { formatNextDue, getNextDue } from './nextDue';

const TODAY = '2026-03-02';

test.each([
  [750.1, null, 750, 'Due in 0.1 h'],
  [750.1, null, 750.1, 'Due now'],
  [750, null, 760, '10 h overdue'],
  [750, '2026-04-01', 700, 'Due in 50 h or 30 days'],
  [750, '2026-03-01', 700, '1 day overdue'],
  [null, TODAY, 700, 'Due now'],
  [null, null, null, 'Needs a meter reading'],
])(
  'due at %p h or on %p with the meter at %p is "%s"',
  (nextDueHours, nextDueDate, lastMeterHours, expected) => {
    const machine = { lastMeterHours, averageDailyHours: null };

    expect(formatNextDue(getNextDue({ nextDueHours, nextDueDate }, machine, TODAY))).toBe(expected);
  },
);

test.each([
  [4, '2026-03-15'],
  [0, null],
  [0.000001, null],
])('50 hours at %d hours a day forecast %p', (averageDailyHours, expected) => {
  const schedule = { nextDueHours: 750, nextDueDate: null };

  const nextDue = getNextDue(schedule, { lastMeterHours: 700, averageDailyHours }, TODAY);

  expect(nextDue.forecastDate).toBe(expected);
});
