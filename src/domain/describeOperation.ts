import type { OperationPayload } from '../api/outbox';
import type { OperationContent, PhoneOperationName } from './applyOperation';
import { CHECKLIST_ANSWER_LABELS, MACHINE_STATUS_LABELS, PRIORITY_LABELS } from './labels';
import { getLaborMinutes } from './labor';
import { formatInterval } from './nextDue';
import { formatDecimal, formatHours } from './numbers';

export interface OperationDescription {
  title: string;
  /** What the user entered, or an empty string. */
  detail: string;
}

type DetailParts = (string | null | undefined)[];

const TITLES: Record<PhoneOperationName, string> = {
  createCall: 'Call created',
  updateCall: 'Call edited',
  assignJob: 'Technician changed',
  saveFindings: 'Findings saved',
  completeCall: 'Call completed',
  holdCall: 'Put on hold',
  resumeCall: 'Work resumed',
  cancelJob: 'Job cancelled',
  reopenCall: 'Call reopened',
  startTimer: 'Timer started',
  stopTimer: 'Timer stopped',
  saveLaborEntry: 'Time entered',
  removeLaborEntry: 'Time removed',
  addPart: 'Part added',
  removePart: 'Part removed',
  removePhoto: 'Photo removed',
  flagDamage: 'Damage flagged',
  reviewDamage: 'Damage reviewed',
  signJob: 'Signature saved',
  createMachine: 'Machine added',
  updateMachine: 'Machine edited',
  recordReading: 'Meter reading entered',
  voidReading: 'Meter reading voided',
  replaceMeter: 'Meter replaced',
  saveTemplate: 'Checklist saved',
  archiveTemplate: 'Checklist archived',
  createSchedule: 'PM schedule added',
  updateSchedule: 'PM schedule edited',
  archiveSchedule: 'PM schedule archived',
  startService: 'Service started early',
  answerChecklistItem: 'Checklist item answered',
  addChecklistItem: 'Checklist item added',
  completePmJob: 'Returned to service',
};

const DETAILS: { [Name in PhoneOperationName]?: (payload: OperationPayload<Name>) => DetailParts } =
  {
    createCall: call => [call.customerName, call.complaint, call.siteNote],
    updateCall: call => [
      call.customerName,
      call.complaint,
      call.siteNote,
      call.priority && `${PRIORITY_LABELS[call.priority]} priority`,
    ],
    saveFindings: ({ findings }) => [findings],
    completeCall: ({ findings }) => [findings],
    holdCall: ({ reason }) => [reason],
    cancelJob: ({ reason }) => [reason],
    saveLaborEntry: ({ startAt, endAt }) => [`${getLaborMinutes(startAt, endAt)} min`],
    addPart: part => [part.name, `${formatDecimal(part.quantity)} ${part.unit}`, part.partNumber],
    flagDamage: ({ note }) => [note],
    signJob: ({ signerName }) => [signerName],
    createMachine: machine => [machine.unitNumber, machine.description, machine.serial],
    updateMachine: machine => [
      machine.unitNumber,
      machine.description,
      machine.status && MACHINE_STATUS_LABELS[machine.status],
    ],
    recordReading: ({ hours }) => [formatHours(hours)],
    replaceMeter: ({ oldHours, newHours }) => [
      `${formatHours(oldHours)} to ${formatHours(newHours)}`,
    ],
    saveTemplate: ({ name }) => [name],
    createSchedule: schedule => [formatInterval(schedule.intervalHours, schedule.intervalDays)],
    updateSchedule: schedule => [formatInterval(schedule.intervalHours, schedule.intervalDays)],
    answerChecklistItem: ({ result, note }) => [result && CHECKLIST_ANSWER_LABELS[result], note],
    addChecklistItem: ({ text }) => [text],
  };

/** Describes an operation in the user's words. */
export function describeOperation<Name extends PhoneOperationName>({
  op,
  payload,
}: OperationContent<Name>): OperationDescription {
  const detailParts = DETAILS[op]?.(payload) ?? [];
  return { title: TITLES[op], detail: detailParts.filter(Boolean).join(' · ') };
}
