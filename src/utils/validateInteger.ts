import { parseDecimal } from '../domain/numbers';

/** A `validate` function for a number field. Blank text is valid. */
export function validateInteger(text: string): string | undefined {
  return Number.isInteger(parseDecimal(text) ?? 0) ? undefined : 'Enter a whole number.';
}
