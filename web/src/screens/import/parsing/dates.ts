import { format, isValid, parse, startOfYear } from 'date-fns';

export type DateOrder = 'monthFirst' | 'dayFirst';

const MIN_YEAR = 1900;

// Patterns apply after separators are replaced by spaces.
const ORDERED_PATTERNS: Record<DateOrder, string[]> = {
  monthFirst: ['M d yyyy', 'M d yy'],
  dayFirst: ['d M yyyy', 'd M yy'],
};
const UNAMBIGUOUS_PATTERNS = [
  'yyyy M d',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
  'MMMM d yy',
  'yyyy MMMM d',
];
const TIME_PATTERNS = ['H:mm:ss', 'H:mm', 'h:mm:ssa', 'h:mma'];

const ORDERED_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2}/;
const TIME_SUFFIX =
  /(?:T|,? +)(\d{1,2}:\d\d(?::\d\d)?)(?:\.\d+)? ?([AP]M)? ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;

/** Returns the API's ImportTime for `text`, or null when it is not a date in the given order. */
export function parseDate(text: string, dateOrder: DateOrder): string | null {
  const timeMatch = TIME_SUFFIX.exec(text);
  const dateText = text
    .slice(0, timeMatch?.index)
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  const date = convertFormat(
    dateText,
    ORDERED_DATE.test(text) ? ORDERED_PATTERNS[dateOrder] : UNAMBIGUOUS_PATTERNS,
    'yyyy-MM-dd',
  );
  if (!date || !timeMatch) {
    return date;
  }

  const [, clockTime, dayPeriod = '', zone = ''] = timeMatch;
  const time = convertFormat(clockTime + dayPeriod, TIME_PATTERNS, 'HH:mm:ss');
  const offset = zone.replace(/^(z|utc)$/i, 'Z').replace(/(\d\d)(\d\d)/, '$1:$2');
  return time && `${date}T${time}${offset}`;
}

export function isAmbiguousDate(text: string): boolean {
  const [, first, second] = (ORDERED_DATE.exec(text) ?? []).map(Number);
  return first <= 12 && second <= 12 && first !== second;
}

/** Returns the order that `text` proves, as 25/02/2025 proves that the day is first. */
export function inferDateOrder(text: string): DateOrder | null {
  const [, first, second] = (ORDERED_DATE.exec(text) ?? []).map(Number);
  if (first > 12 && second <= 12) {
    return 'dayFirst';
  }
  return second > 12 && first <= 12 ? 'monthFirst' : null;
}

function convertFormat(
  text: string,
  inputPatterns: string[],
  outputPattern: string,
): string | null {
  // A time is parsed on this day, where the browser's time zone must not skip an hour.
  const referenceDate = startOfYear(new Date());
  for (const pattern of inputPatterns) {
    const date = parse(text, pattern, referenceDate);
    // yyyy also accepts two digits, as a year of the first century.
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) {
      return format(date, outputPattern);
    }
  }
  return null;
}
