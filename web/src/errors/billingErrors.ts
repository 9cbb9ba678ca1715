import type { ErrorMessages } from './describeError';

export const billingErrors: ErrorMessages = {
  job_not_billable: 'This job has already been billed, or it was reopened.',
  customer_required: 'Choose the customer to bill.',
  damage_decision_required: 'Damage was flagged on this job. Bill it or waive it first.',
  invoice_not_draft: 'This invoice has been issued and can no longer be changed.',
  invoice_not_issued: 'This invoice is a draft or has been voided.',
  invoice_empty: 'Add at least one line before issuing.',
  invoice_unpriced: 'Every line needs a price before the invoice can be issued.',
  invoice_total_changed: 'The total has just changed. Check it, then issue the invoice again.',
  invoice_total_out_of_range:
    'The subtotal and tax cannot be negative, and the total must be under 100 million.',
  invoice_has_credit_notes: 'Void the credit notes on this invoice first.',
  mail_not_configured: 'Email is not set up on this server. Download the PDF and send it yourself.',
  attachment_too_large: 'This invoice has too many photos to email. Download the PDF instead.',
  amount_exceeds_balance: 'That is more than the balance of the invoice.',
  allocations_exceed_payment: 'The amounts for the invoices add up to more than the payment.',
  amount_exceeds_credit: 'That is more than the customer has in credit.',
  amount_exceeds_invoice: 'Credit notes cannot add up to more than the invoice total.',
  date_in_future: 'Choose today or an earlier date.',
  already_voided: 'This has already been voided.',
};
