import type { JobActivity } from '../../../../src/api/schema';
import type { OperationContent } from '../../../../src/domain/applyOperation';
import {
  describeOperation,
  type OperationDescription,
} from '../../../../src/domain/describeOperation';

/** Titles of the operations that only the office sends. */
const OFFICE_TITLES: Record<string, string | undefined> = {
  resolveReviewItems: 'Review resolved',
  draftInvoice: 'Invoice drafted',
};

export function describeActivity({ op, payload, assigneeName }: JobActivity): OperationDescription {
  const { title, detail } = describeOperation({ op, payload } as OperationContent);
  if (op === 'assignJob') {
    return { title: assigneeName ? `Assigned to ${assigneeName}` : 'Unassigned', detail };
  }
  if (op === 'createCall' && assigneeName) {
    return { title: `${title} and assigned to ${assigneeName}`, detail };
  }
  return { title: title ?? OFFICE_TITLES[op] ?? 'Job updated', detail };
}
