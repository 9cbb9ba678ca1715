import { parseDecimal } from '../../../../src/domain/numbers';

export interface DecimalLimits {
  min: number;
  max: number;
  maxFractionDigits: number;
}

/** Returns why `text` is not an acceptable number, or an empty string. Blank text is acceptable. */
export function validateDecimal(
  text: string,
  { min, max, maxFractionDigits }: DecimalLimits,
): string {
  const value = parseDecimal(text);
  if (value === null) {
    return text.trim() === '' ? '' : 'Enter a number.';
  }
  if (value < min) {
    return `Enter ${min} or more.`;
  }
  if (value > max) {
    return `Enter ${max} or less.`;
  }
  if (Number(value.toFixed(maxFractionDigits)) !== value) {
    return maxFractionDigits === 0
      ? 'Enter a whole number.'
      : `Use at most ${maxFractionDigits} decimal places.`;
  }
  // A period before three digits groups thousands in many countries.
  if (maxFractionDigits < 3 && /^-?[1-9]\d{0,2}\.\d{3}$/.test(text.trim())) {
    return `Enter ${value} or ${text.trim().replace('.', '')}.`;
  }
  return '';
}
