import type { OperationName, OperationPayload, OutboxOperation } from '../api/outbox';
import { callEffects } from './operations/callEffects';
import type { Actor, Effects, RecordChanges } from './operations/effects';
import { entryEffects } from './operations/entryEffects';
import { equipmentEffects } from './operations/equipmentEffects';
import { pmJobEffects } from './operations/pmJobEffects';
import { scheduleEffects } from './operations/scheduleEffects';
import type { Records } from './records';

const PHONE_EFFECTS = {
  ...callEffects,
  ...entryEffects,
  ...equipmentEffects,
  ...scheduleEffects,
  ...pmJobEffects,
};

/** The operations that a phone sends. */
export type PhoneOperationName = keyof typeof PHONE_EFFECTS;
export type PhoneOperation = OutboxOperation<PhoneOperationName>;

/** An operation without its envelope, as a union discriminated by `op`. */
export type OperationContent<Name extends OperationName = PhoneOperationName> = {
  [Op in Name]: { op: Op; payload: OperationPayload<Op> };
}[Name];

/** Returns the records that `operation` is expected to create or replace on the server. */
function applyOperation<Name extends PhoneOperationName>(
  records: Records,
  { op, payload, performedAt }: OutboxOperation<Name>,
  actor: Actor,
): RecordChanges {
  const effects: Effects = PHONE_EFFECTS;
  return effects[op]?.(payload, { records, actor, performedAt }) ?? {};
}

/** Returns `records` with `operations` applied in order. Untouched records and collections keep their identity. */
export function applyOperations(
  records: Records,
  operations: PhoneOperation[],
  actor: Actor,
): Records {
  const result = { ...records };
  for (const operation of operations) {
    const changes = applyOperation(result, operation, actor);
    for (const name of Object.keys(changes) as (keyof Records)[]) {
      // A collection can hold thousands of records, so it is copied only on its first change.
      const collection = result[name] === records[name] ? { ...records[name] } : result[name];
      Object.assign(result, { [name]: Object.assign(collection, changes[name]) });
    }
  }
  return result;
}
