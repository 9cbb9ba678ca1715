import { buildCall } from '../../dev/testing/recordBuilders';
import { planNotifications } from './reminders';

const call = buildCall({ assignedAt: '2026-03-02T08:00:00.900Z' });

test('reminders are due 2 hours after assignment and then daily', () => {
  const plan = planNotifications([call], null, Date.parse('2026-03-02T09:00:00Z'));

  expect(plan.map(({ dueTime }) => new Date(dueTime).toISOString())).toEqual([
    '2026-03-02T10:00:00.900Z',
    '2026-03-03T10:00:00.900Z',
    '2026-03-04T10:00:00.900Z',
  ]);
});

test('a reminder id holds the assignment time in seconds and the day index', () => {
  const [{ notification }] = planNotifications([call], null, Date.parse('2026-03-12T11:00:00Z'));

  expect(notification.id).toBe(`reminder:${call.id}:1772438400:11`);
});

test.each(['in_progress', 'on_hold', 'completed'])('a call that is %s has no reminder', status => {
  expect(planNotifications([{ ...call, status }], null, Date.parse(call.assignedAt))).toEqual([]);
});
