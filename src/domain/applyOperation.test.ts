import {
  buildCall,
  buildMachine,
  buildOperation,
  buildPmJob,
  TECHNICIAN,
} from '../../dev/testing/recordBuilders';
import transitions from '../../server/api/status-transitions.json';
import { applyOperations } from './applyOperation';
import { EMPTY_RECORDS, indexById } from './records';

function buildRecords(jobs, machines = []) {
  return { ...EMPTY_RECORDS, jobs: indexById(jobs), machines: indexById(machines) };
}

describe.each(transitions)('a $jobType job that is $status (assigned: $isAssigned)', row => {
  const job = (row.jobType === 'call' ? buildCall : buildPmJob)({
    status: row.status,
    assigneeId: row.isAssigned ? TECHNICIAN.id : null,
    startedAt: row.isStarted ? '2026-03-02T08:00:00Z' : null,
  });
  const rejectedCases = Object.keys(row.rejected).map(action => [action, row.status]);

  test.each([...Object.entries(row.allowed), ...rejectedCases])(
    'after %s is %s',
    (action, expected) => {
      const isUnassignment = action === 'unassignJob';
      const operation = buildOperation(isUnassignment ? 'assignJob' : action, {
        jobId: job.id,
        assigneeId: isUnassignment ? null : 'colleague',
        laborEntryId: 'entry',
        findings: 'Replaced valve',
        reason: 'Waiting for parts',
      });

      const { jobs } = applyOperations(buildRecords([job]), [operation], TECHNICIAN);

      expect(jobs[job.id].status).toBe(expected);
    },
  );
});

test('the given records are not modified', () => {
  const call = buildCall();
  const records = buildRecords([call]);

  applyOperations(
    records,
    [buildOperation('saveFindings', { jobId: call.id, findings: 'Leak' })],
    TECHNICIAN,
  );

  expect(records.jobs[call.id].findings).toBe('');
});

test('an untouched record keeps its identity', () => {
  const [call, otherCall] = [buildCall(), buildCall()];
  const operation = buildOperation('saveFindings', { jobId: call.id, findings: 'Leak' });

  const { jobs } = applyOperations(buildRecords([call, otherCall]), [operation], TECHNICIAN);

  expect(jobs[otherCall.id]).toBe(otherCall);
});

test('the meter shows the reading that was taken last', () => {
  const machine = buildMachine();
  const operations = [
    buildOperation(
      'recordReading',
      { id: 'march', machineId: machine.id, hours: 300 },
      '2026-03-01T08:00:00Z',
    ),
    buildOperation(
      'recordReading',
      { id: 'february', machineId: machine.id, hours: 200 },
      '2026-02-01T08:00:00Z',
    ),
  ];

  const { machines } = applyOperations(buildRecords([], [machine]), operations, TECHNICIAN);

  expect(machines[machine.id].lastMeterHours).toBe(300);
});

test('completing a PM job leaves the machine down while a machine-down call is open', () => {
  const machine = buildMachine({ status: 'down' });
  const pmJob = buildPmJob({ machineId: machine.id });
  const call = buildCall({ machineId: machine.id, isMachineDown: true });
  const operation = buildOperation('completePmJob', { jobId: pmJob.id });

  const { machines } = applyOperations(
    buildRecords([pmJob, call], [machine]),
    [operation],
    TECHNICIAN,
  );

  expect(machines[machine.id].status).toBe('down');
});
