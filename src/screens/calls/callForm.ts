import type { ServiceCall } from '../../api/schema';
import { getChangedFields } from '../../utils/getChangedFields';

/** The fields that both createCall and updateCall take. */
type CallDetails = Pick<
  ServiceCall,
  | 'customerName'
  | 'customerId'
  | 'customerSiteId'
  | 'customerReference'
  | 'complaint'
  | 'priority'
  | 'siteNote'
  | 'dueAt'
  | 'isMachineDown'
>;

export interface CallValues extends CallDetails {
  /** A unit number or serial. */
  machineQuery: string;
  assigneeId: string | null;
}

export const EMPTY_CALL_VALUES: CallValues = {
  machineQuery: '',
  assigneeId: null,
  customerName: '',
  customerId: null,
  customerSiteId: null,
  customerReference: '',
  complaint: '',
  priority: 'normal',
  siteNote: '',
  dueAt: null,
  isMachineDown: false,
};

export function getCallDetails(source: CallDetails): CallDetails {
  return {
    customerName: source.customerName.trim(),
    customerId: source.customerId,
    customerSiteId: source.customerSiteId,
    customerReference: source.customerReference.trim(),
    complaint: source.complaint.trim(),
    priority: source.priority,
    siteNote: source.siteNote.trim(),
    dueAt: source.dueAt,
    isMachineDown: source.isMachineDown,
  };
}

/** Omits unchanged fields, so that an edit does not overwrite someone else's edit of another field. */
export function getChangedDetails(
  original: CallDetails,
  edited: CallDetails,
): Partial<CallDetails> {
  return getChangedFields(getCallDetails(original), getCallDetails(edited));
}
