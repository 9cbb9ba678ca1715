// The first match wins, so `1,250` is 1250 and `1.250` is 1.25.
const NOTATIONS = [
  { pattern: /^-?(\d+\.?\d*|\.\d+)$/, decimalSeparator: '.' },
  { pattern: /^-?[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/, decimalSeparator: '.' },
  { pattern: /^-?(\d+,\d*|,\d+)$/, decimalSeparator: ',' },
  { pattern: /^-?[1-9]\d{0,2}([.\s]\d{3})+(,\d*)?$/, decimalSeparator: ',' },
];

const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

/** Parses a number typed with either decimal separator and optional digit grouping. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  const notation = NOTATIONS.find(({ pattern }) => pattern.test(trimmedText));
  if (!notation) {
    return null;
  }
  const [integerPart, fractionPart = ''] = trimmedText.split(notation.decimalSeparator);
  return Number(`${integerPart.replace(/[.,\s]/g, '')}.${fractionPart}`);
}

/** Removes the binary floating-point error from a sum or difference of decimals. */
export function roundDecimal(value: number): number {
  return Number(value.toFixed(6));
}

export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

export function formatHours(hours: number): string {
  return `${formatDecimal(hours)} h`;
}

export function formatDays(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${formatDecimal(dayCount)} days`;
}
