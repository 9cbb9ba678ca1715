import { buildCall, buildMachine, buildPmJob } from '../../dev/testing/recordBuilders';
import { compareCalls, sortByText, sortPmJobs } from './ordering';
import { indexById } from './records';

test.each([
  [
    'status before priority',
    [
      { status: 'in_progress', priority: 'low' },
      { status: 'assigned' },
      { status: 'on_hold', priority: 'urgent' },
    ],
  ],
  [
    'priority before due time',
    [
      { priority: 'urgent' },
      { priority: 'normal' },
      { priority: 'low', dueAt: '2026-03-01T08:00:00Z' },
    ],
  ],
  [
    'due time, with undated calls last',
    [{ dueAt: '2026-03-03T08:00:00Z' }, { dueAt: '2026-03-03T08:00:00.5Z' }, { dueAt: null }],
  ],
  [
    'age when undated',
    [{ createdAt: '2026-03-01T08:00:00Z' }, { createdAt: '2026-03-02T08:00:00Z' }],
  ],
])('calls sort by %s', (_, fieldSets) => {
  const expected = fieldSets.map(fields => buildCall(fields));

  expect([...expected].reverse().sort(compareCalls)).toEqual(expected);
});

test('PM jobs sort in progress first, then by days overdue at the machine’s usage', () => {
  const machine = buildMachine({ lastMeterHours: 770, averageDailyHours: 2 });
  const expected = [
    buildPmJob({ status: 'in_progress', dueDate: '2026-03-20' }),
    buildPmJob({ dueDate: '2026-03-09' }),
    buildPmJob({ machineId: machine.id, dueHours: 750 }),
    buildPmJob({ dueDate: '2026-03-11' }),
  ];

  expect(sortPmJobs([...expected].reverse(), indexById([machine]), '2026-03-20')).toEqual(expected);
});

test('text sorts by the value of its numbers and ignores case', () => {
  expect(sortByText(['U-10', 'u-9', 'A-200'], text => text)).toEqual(['A-200', 'u-9', 'U-10']);
});
