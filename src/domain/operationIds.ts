import type { OperationContent } from './applyOperation';

interface PayloadIds {
  id?: string;
  jobId?: string;
  laborEntryId?: string;
  itemId?: string;
  readingId?: string;
  scheduleId?: string;
  templateId?: string;
  machineId?: string;
  sourceJobId?: string | null;
  sourcePmJobId?: string | null;
  includedScheduleIds?: string[];
}

/** Returns the id of the job that the operation changes, or else that of its own record. */
export function getSubjectId({ payload }: OperationContent): string {
  return listReferencedIds({ payload })[0];
}

/** Returns the ids of the records that the operation depends on, beginning with its subject. */
export function listReferencedIds({ payload }: { payload: PayloadIds }): string[] {
  return removeAbsentIds([
    payload.jobId,
    payload.id,
    payload.readingId,
    payload.scheduleId,
    payload.templateId,
    payload.machineId,
    payload.sourceJobId,
    payload.sourcePmJobId,
    ...(payload.includedScheduleIds ?? []),
  ]);
}

/** Returns the ids of the records that carry a marker while the operation is unsent. */
export function listChangedIds(operation: OperationContent): string[] {
  const { id, laborEntryId, itemId, machineId, sourceJobId }: PayloadIds = operation.payload;
  const isReading = operation.op === 'recordReading' || operation.op === 'replaceMeter';
  return removeAbsentIds([
    getSubjectId(operation),
    id ?? laborEntryId ?? itemId,
    sourceJobId,
    isReading ? machineId : null,
  ]);
}

function removeAbsentIds(ids: (string | null | undefined)[]): string[] {
  return ids.filter(id => typeof id === 'string');
}
