import type { ChecklistResult, JobActivity } from '../../../../src/api/schema';
import type { OperationContent } from '../../../../src/domain/applyOperation';
import {
  describeOperation,
  type OperationDescription,
} from '../../../../src/domain/describeOperation';

export function describeActivity(
  { op, payload, assigneeName }: JobActivity,
  checklist: ChecklistResult[],
): OperationDescription {
  // describeOperation has no title for an operation that only the office sends.
  const { title = 'Job updated', detail } = describeOperation({ op, payload } as OperationContent);

  switch (op) {
    case 'createCall':
      return { title: assigneeName ? `${title} and assigned to ${assigneeName}` : title, detail };
    case 'assignJob':
      return { title: assigneeName ? `Assigned to ${assigneeName}` : 'Unassigned', detail };
    case 'answerChecklistItem':
      return { title: checklist.find(item => item.id === payload.itemId)?.text ?? title, detail };
    case 'resolveReviewItems':
      return { title: 'Review resolved', detail };
    // A billing operation joins the timeline only when it decides flagged damage.
    case 'draftInvoice':
      return {
        title: payload.damageDecision === 'waived' ? 'Damage waived' : 'Damage billed',
        detail,
      };
    case 'markJobsNonBillable':
      return { title: 'Damage waived', detail };
    default:
      return { title, detail };
  }
}
