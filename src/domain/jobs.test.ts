import { buildCall, TECHNICIAN } from '../../dev/testing/recordBuilders';
import { canWorkOnJob, getCompletionError, isJobInScope } from './jobs';

const TIME = Date.parse('2026-03-31T00:00:00Z');

test.each([
  ['technician', { closedAt: '2026-03-02T00:00:00Z' }, true],
  ['technician', { closedAt: '2026-02-28T00:00:00Z' }, false],
  ['technician', { assigneeId: 'colleague' }, false],
  ['dispatcher', { closedAt: '2026-03-25T00:00:00Z' }, true],
  ['dispatcher', { closedAt: '2026-03-23T00:00:00Z' }, false],
  ['dispatcher', { closedAt: '2026-01-01T00:00:00Z', damageFlag: true }, true],
])('on March 31 the scope of a %s includes a call with %j: %p', (role, fields, expected) => {
  expect(isJobInScope(buildCall(fields), { ...TECHNICIAN, role }, TIME)).toBe(expected);
});

test('a completed call is read-only', () => {
  expect(canWorkOnJob(buildCall({ status: 'completed' }), TECHNICIAN)).toBe(false);
});

test('the creator of an unassigned call can work on it', () => {
  const call = buildCall({ status: 'new', assigneeId: null, createdBy: TECHNICIAN.id });

  expect(canWorkOnJob(call, TECHNICIAN)).toBe(true);
});

test('blank findings block completion', () => {
  expect(getCompletionError(' \n', [])).toBe('findings_required');
});

test('a running timer blocks completion', () => {
  expect(getCompletionError('Replaced valve', [{ endAt: null }])).toBe('timer_running');
});
