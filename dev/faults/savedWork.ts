/** What users were told is saved. */
export interface SavedWork {
  completedCallIds: string[];
  laborEntryIds: string[];
  partIds: string[];
  photoIds: string[];
  invoiceIds: string[];
  paymentIds: string[];
  stockReceiptCount: number;
  assignments: { assigneeId: string; callNumber: number }[];
}

export function createSavedWork(): SavedWork {
  return {
    completedCallIds: [],
    laborEntryIds: [],
    partIds: [],
    photoIds: [],
    invoiceIds: [],
    paymentIds: [],
    stockReceiptCount: 0,
    assignments: [],
  };
}
