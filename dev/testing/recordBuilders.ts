import { randomUUID } from 'node:crypto';
import type { OperationPayload } from '../../src/api/outbox';
import type { Machine, PmJob, ServiceCall, User } from '../../src/api/schema';
import type { PhoneOperation, PhoneOperationName } from '../../src/domain/applyOperation';
import { createJobFields } from '../../src/domain/operations/jobTransitions';
import { EMPTY_RECORDS, type StoredMachine } from '../../src/domain/records';

// These build records in memory, for tests that need no server.

const CREATED_AT = '2026-03-02T16:00:00Z';

export const TECHNICIAN: User = {
  id: randomUUID(),
  companyId: randomUUID(),
  name: 'Marco Ortiz',
  role: 'technician',
  active: true,
  version: 1,
};

export function buildMachine(fields: Partial<Machine> = {}): StoredMachine {
  return {
    id: randomUUID(),
    companyId: TECHNICIAN.companyId,
    unitNumber: 'U-104',
    serial: 'Z4521-0887',
    make: 'Genie',
    model: 'Z-45',
    year: 2021,
    description: '45 ft articulating boom lift',
    status: 'in_service',
    ownerCustomerId: null,
    lastMeterHours: null,
    latestReadings: [],
    averageDailyHours: null,
    createdAt: CREATED_AT,
    version: 1,
    ...fields,
  };
}

export function buildCall(fields: Partial<ServiceCall> = {}): ServiceCall {
  return {
    ...buildJobFields(),
    type: 'call',
    status: 'assigned',
    number: 1042,
    customerName: 'Ridgeway Builders',
    customerId: null,
    customerSiteId: null,
    customerReference: '',
    complaint: 'Boom drifts down under load.',
    priority: 'normal',
    siteNote: '',
    dueAt: null,
    isMachineDown: false,
    sourcePmJobId: null,
    holdReason: '',
    findings: '',
    damageFlag: false,
    damageNote: '',
    damageReviewed: false,
    createdBy: randomUUID(),
    ...fields,
  };
}

export function buildPmJob(fields: Partial<PmJob> = {}): PmJob {
  return {
    ...buildJobFields(),
    type: 'pm',
    status: 'due',
    name: '250-hour service',
    scheduleId: randomUUID(),
    dueReason: 'hours',
    dueHours: null,
    dueDate: null,
    isMeterUnreadable: false,
    followUpCallIds: [],
    checklist: [],
    ...fields,
  };
}

export function buildOperation<Name extends PhoneOperationName>(
  op: Name,
  payload: OperationPayload<Name>,
  performedAt = CREATED_AT,
): PhoneOperation {
  const envelope = { id: randomUUID(), deviceId: 'phone', baseVersion: 1, performedAt };
  return { ...envelope, op, payload } as PhoneOperation;
}

function buildJobFields(): ReturnType<typeof createJobFields> {
  return createJobFields(
    { id: randomUUID(), machineId: randomUUID(), assigneeId: TECHNICIAN.id },
    { records: EMPTY_RECORDS, actor: TECHNICIAN, performedAt: CREATED_AT },
  );
}
