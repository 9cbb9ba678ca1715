import { buildMachine, buildPmJob } from '../../dev/testing/recordBuilders';
import { indexById } from './records';
import { listSchedulesDueSoon } from './schedules';

const COMPANY_DATE = '2026-03-02';
const machine = buildMachine({ lastMeterHours: 700, averageDailyHours: 5 });

function buildSchedule(id, fields) {
  return {
    id,
    machineId: machine.id,
    nextDueHours: null,
    nextDueDate: null,
    includedScheduleIds: [],
    ...fields,
  };
}

function listDueSoonIds(schedules, { openJobs = [], status = 'in_service' } = {}) {
  const machines = indexById([{ ...machine, status }]);
  return listSchedulesDueSoon(schedules, machines, openJobs, COMPANY_DATE).map(({ id }) => id);
}

test('lists the services expected within 14 days, earliest first', () => {
  const schedules = [
    buildSchedule('day 15 by date', { nextDueDate: '2026-03-17' }),
    buildSchedule('day 14 by date', { nextDueDate: '2026-03-16' }),
    buildSchedule('day 20 by usage', { nextDueHours: 800 }),
    buildSchedule('day 10 by usage', { nextDueHours: 750 }),
  ];

  expect(listDueSoonIds(schedules)).toEqual(['day 10 by usage', 'day 14 by date']);
});

test('omits a service that an open job includes', () => {
  const schedules = [
    buildSchedule('250 h', { nextDueHours: 710 }),
    buildSchedule('500 h', { nextDueHours: 710, includedScheduleIds: ['250 h'] }),
  ];

  expect(listDueSoonIds(schedules, { openJobs: [buildPmJob({ scheduleId: '500 h' })] })).toEqual(
    [],
  );
});

test('omits the services of a retired machine', () => {
  expect(
    listDueSoonIds([buildSchedule('250 h', { nextDueHours: 710 })], { status: 'retired' }),
  ).toEqual([]);
});
