import type { ErrorCode, ImportRowResult } from '../../../../src/api/schema';
import { describeErrorCode } from '../../errors/describeError';
import type { ImportField, KindDefinition } from './kinds';
import { CELL_PARSERS, type FieldValue } from './parsing/cells';
import type { ImportRow, RowError } from './parsing/rows';

/** Words the server's rejection of one row. */
export function buildRowError(
  kind: KindDefinition,
  row: ImportRow,
  result: ImportRowResult,
): RowError {
  const field = kind.fields.find(({ key }) => key === result.field)!;
  return {
    line: row.line,
    field: field.label,
    value: formatFileValue(field, row.values[field.key]),
    message: describeRejection(kind, field, result.code!),
  };
}

function describeRejection(kind: KindDefinition, field: ImportField, code: ErrorCode): string {
  const { minimum, maximum, maxLength } = kind.limits[field.key] ?? {};
  switch (code) {
    case 'field_out_of_range':
      return `Enter a number from ${formatFileValue(field, minimum)} to ${formatFileValue(field, maximum)}.`;
    case 'field_too_long':
      return `Use at most ${maxLength} characters.`;
    case 'field_invalid':
      return field.key.endsWith('Email')
        ? 'Enter one email address.'
        : CELL_PARSERS[field.type].correction;
    case 'not_found':
      return field.key === 'ownerName'
        ? 'No customer has this name. Import customers first, or leave it empty for your own fleet.'
        : 'No machine has this unit number. Import machines first.';
    case 'import_date_in_future':
      return 'This date is in the future.';
    default:
      return describeErrorCode(code);
  }
}

function formatFileValue(field: ImportField, value: FieldValue | undefined): string {
  return String(field.type === 'money' ? Number(value) / 100 : (value ?? ''));
}

export function listErrorLines(errors: RowError[]): Set<number> {
  return new Set(errors.map(error => error.line));
}
