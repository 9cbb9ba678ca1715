import type { Priority } from '../../../../src/api/schema';

export interface CallValues {
  machineId: string | null;
  assigneeId: string | null;
  sourcePmJobId: string | null;
  customerName: string;
  customerId: string | null;
  customerSiteId: string | null;
  customerReference: string;
  complaint: string;
  priority: Priority;
  dueAt: string | null;
  siteNote: string;
  isMachineDown: boolean;
}

export const BLANK_CALL: CallValues = {
  machineId: null,
  assigneeId: null,
  sourcePmJobId: null,
  customerName: '',
  customerId: null,
  customerSiteId: null,
  customerReference: '',
  complaint: '',
  priority: 'normal',
  dueAt: null,
  siteNote: '',
  isMachineDown: false,
};
