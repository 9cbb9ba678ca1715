import { parseDecimal } from '../../../../../src/domain/numbers';
import type { Cell } from './columnMapping';

export type DecimalSeparator = '.' | ',';

// 1,250 and 1.250 each have two readings.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** `decimalSeparator` matters only where the text alone has two readings; null reads those as thousands. */
export function parseNumber(cell: Cell, decimalSeparator: DecimalSeparator | null): number | null {
  if (typeof cell === 'number') {
    return cell;
  }
  const text = stripUnits(cell);
  if (!AMBIGUOUS_PATTERN.test(text)) {
    return parseDecimal(text);
  }
  return Number(text.replace(/[.,]/, separator => (separator === decimalSeparator ? '.' : '')));
}

export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(stripUnits(text));
}

/** Returns the decimal separator that `text` proves, as 12,5 and 1.250.000 both prove the comma. */
export function inferDecimalSeparator(text: string): DecimalSeparator | null {
  const digits = stripUnits(text);
  const separators = digits.match(/[.,]/g);
  if (!separators || AMBIGUOUS_PATTERN.test(digits) || parseDecimal(digits) === null) {
    return null;
  }
  const lastSeparator = separators.at(-1) as DecimalSeparator;
  const isGrouping = lastSeparator === separators.at(-2);
  if (isGrouping) {
    return lastSeparator === '.' ? ',' : '.';
  }
  return lastSeparator;
}

/** Keeps the cent sign, so that 50¢ is rejected instead of being read as 50.00. */
function stripUnits(text: string): string {
  return text
    .replace(/(?!¢)\p{Sc}|['’]|^\+|(h|hrs?\.?|hours?)$/giu, '')
    .replace(/^[A-Z]{3} | [A-Z]{3}$/, '')
    .trim();
}
