import { randomUUID } from 'node:crypto';
import { buildPart, startPhone } from '../../dev/testing/phoneFixtures';
import { createPmJob } from '../../dev/testing/pmFixtures';
import { createCall, createMachine, createTestShop, createUser } from '../../dev/testing/testShop';
import { applyOperations } from '../domain/applyOperation';
import { selectOperations } from '../redux/outbox/selectors';

/** Values that depend on the server's clock, time zone, counters or full history. */
const SERVER_FIELD_PATTERN =
  /^(version|number|updatedAt|deliveredAt|averageDailyHours|postponedUntil)$/;
const TIME_FIELD_PATTERN = /(At|Date)$/;

function normalizeRecords({ jobs, machines, schedules, templates }) {
  const normalizeField = (name, value) => {
    if (SERVER_FIELD_PATTERN.test(name)) {
      return undefined;
    }
    return TIME_FIELD_PATTERN.test(name) ? value !== null : value;
  };
  return JSON.parse(JSON.stringify({ jobs, machines, schedules, templates }, normalizeField));
}

/** A dispatcher's phone with a machine-down call and a PM job on different machines. */
async function startDispatcherPhone() {
  const shop = await createTestShop();
  const colleague = await createUser(shop.admin, 'Noor Haddad', 'technician');
  const call = await createCall(shop, await createMachine(shop), { isMachineDown: true });
  const pmJob = await createPmJob(shop, await createMachine(shop, { unitNumber: 'U-105' }));
  const phone = await startPhone(shop.dispatcher);
  const ids = {
    id: randomUUID(),
    jobId: call.id,
    userId: colleague.id,
    machineId: call.machineId,
    templateId: phone.view.schedules[pmJob.scheduleId].templateId,
    pmJob,
  };
  return { phone, ids };
}

const PAST_HOUR = { startAt: '2026-03-02T08:00:00Z', endAt: '2026-03-02T09:00:00Z' };
const startTimer = (jobId, laborEntryId) => ['startTimer', { jobId, laborEntryId }];
const holdCall = jobId => ['holdCall', { jobId, reason: 'Waiting for parts' }];
const completeCall = jobId => ['completeCall', { jobId, findings: 'Fixed', isBackInService: true }];
const saveTemplate = id => ['saveTemplate', { id, name: 'Annual', items: [{ id, text: 'Test' }] }];

const CASES = {
  createCall: ({ id, pmJob }) => [
    [
      'createCall',
      {
        id,
        machineId: pmJob.machineId,
        customerName: 'Acme',
        complaint: 'Leak',
        priority: 'low',
        isMachineDown: true,
        sourcePmJobId: pmJob.id,
      },
    ],
  ],
  updateCall: ({ jobId }) => [['updateCall', { jobId, priority: 'urgent', isMachineDown: false }]],
  assignJob: ({ jobId, userId }) => [['assignJob', { jobId, assigneeId: userId }]],
  saveFindings: ({ jobId }) => [['saveFindings', { jobId, findings: 'Valve leaks' }]],
  startTimer: ({ jobId, id }) => [startTimer(jobId, id)],
  holdCall: ({ jobId, id }) => [startTimer(jobId, id), holdCall(jobId)],
  resumeCall: ({ jobId, id }) => [
    startTimer(jobId, id),
    holdCall(jobId),
    ['resumeCall', { jobId }],
  ],
  completeCall: ({ jobId }) => [completeCall(jobId)],
  reopenCall: ({ jobId }) => [completeCall(jobId), ['reopenCall', { jobId }]],
  cancelJob: ({ jobId }) => [['cancelJob', { jobId, reason: 'Duplicate' }]],
  saveLaborEntry: ({ id, jobId, userId }) => [
    ['saveLaborEntry', { id, jobId, userId, ...PAST_HOUR }],
  ],
  removeLaborEntry: ({ id, jobId }) => [
    startTimer(jobId, id),
    ['removeLaborEntry', { jobId, laborEntryId: id }],
  ],
  addPart: ({ jobId }) => [['addPart', buildPart(jobId)]],
  removePart: ({ id, jobId }) => [
    ['addPart', buildPart(jobId, { id })],
    ['removePart', { jobId, partId: id }],
  ],
  reviewDamage: ({ jobId }) => [
    ['flagDamage', { jobId, note: 'Bent boom' }],
    ['reviewDamage', { jobId }],
  ],
  signJob: ({ jobId }) => [['signJob', { jobId, signerName: 'Lee', path: 'M1 1 L2 2' }]],
  createMachine: ({ id }) => [
    ['createMachine', { id, unitNumber: 'U-9', serial: '', make: '', model: '', description: '' }],
  ],
  updateMachine: ({ machineId }) => [['updateMachine', { machineId, make: 'JLG', year: null }]],
  recordReading: ({ id, machineId, jobId }) => [
    ['recordReading', { id, machineId, hours: 12.5, sourceJobId: jobId }],
  ],
  voidReading: ids => [...CASES.recordReading(ids), ['voidReading', { readingId: ids.id }]],
  replaceMeter: ({ id, pmJob }) => [
    ['replaceMeter', { id, machineId: pmJob.machineId, oldHours: 600.1, newHours: 0 }],
  ],
  archiveTemplate: ({ id }) => [saveTemplate(id), ['archiveTemplate', { templateId: id }]],
  createSchedule: ({ id, machineId, templateId }) => [
    ['createSchedule', { id, machineId, templateId, intervalHours: 250, lastDoneHours: 500.1 }],
  ],
  updateSchedule: ids => [
    ...CASES.createSchedule(ids),
    ['updateSchedule', { scheduleId: ids.id, templateId: ids.templateId, intervalDays: 90 }],
  ],
  archiveSchedule: ids => [
    ...CASES.createSchedule(ids),
    ['archiveSchedule', { scheduleId: ids.id }],
  ],
  addChecklistItem: ({ id, pmJob }) => [
    ['addChecklistItem', { id, jobId: pmJob.id, text: 'Pins' }],
  ],
  completePmJob: ({ id, pmJob: { id: jobId, machineId, checklist } }) => [
    ...checklist.map(item => [
      'answerChecklistItem',
      { jobId, itemId: item.id, result: 'pass', note: 'Good' },
    ]),
    ['recordReading', { id, machineId, hours: 760, sourceJobId: jobId }],
    ['completePmJob', { jobId }],
  ],
};

describe.each(Object.entries(CASES))('the prediction of %s', (_, listSteps) => {
  let predictedRecords;
  let operations;
  let syncedState;

  beforeAll(async () => {
    const { phone, ids } = await startDispatcherPhone();
    await phone.disconnectNetwork();
    for (const [op, payload] of listSteps(ids)) {
      await phone.saveOperation(op, payload);
      await phone.syncRecords();
    }
    predictedRecords = normalizeRecords(phone.view);
    operations = selectOperations(phone.state);
    await phone.connectNetwork();
    syncedState = phone.state;
  });

  test('equals the server’s result', () => {
    expect(selectOperations(syncedState)).toEqual([]);
    expect(predictedRecords).toEqual(normalizeRecords(syncedState.records));
  });

  test('changes nothing when the records already include it', () => {
    const { records, user } = syncedState;

    expect(normalizeRecords(applyOperations(records, operations, user))).toEqual(
      normalizeRecords(records),
    );
  });
});
