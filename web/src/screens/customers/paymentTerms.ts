export function formatPaymentTerms(days: number): string {
  return days === 0 ? 'Due on receipt' : `Net ${days}`;
}
