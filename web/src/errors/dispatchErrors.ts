import type { ErrorMessages } from './describeError';

export const dispatchErrors: ErrorMessages = {
  timer_running: 'A timer is still running. Stop it under Labor before completing this call.',
  labor_range_invalid: 'The end must be after the start, within 24 hours, and not in the future.',
  job_invoiced: 'This job has been invoiced. Void the invoice before changing it.',
};
