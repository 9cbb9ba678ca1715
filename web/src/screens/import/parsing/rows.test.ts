import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { KINDS } from '../kinds';
import { suggestMapping } from './columnMapping';
import { inferNotation } from './notation';
import { readSheets } from './readSheets';
import { parseRows } from './rows';

const kind = KINDS.machines;

async function parseFile(content, fileName = 'fleet.csv') {
  const [sheet] = await readSheets(new File([content], fileName), kind.fields);
  const mapping = suggestMapping(sheet.rows[sheet.headerIndex], kind.fields);
  const { dateOrder, decimalSeparator } = inferNotation(sheet, kind.fields, mapping);
  return parseRows(sheet, kind, mapping, {
    dateOrder: dateOrder.value,
    decimalSeparator: decimalSeparator.value,
  });
}

async function parseValues(content, fileName?) {
  return (await parseFile(content, fileName)).rows.map(row => row.values);
}

describe('the same sheet', () => {
  const csv =
    'Unit Number,Make,Hours,Last PM\n007,Kärcher,1250,2025-02-05\nU-104,Genie,80.5,2025-03-25\n';
  const germanCsv =
    'UNIT;MAKE;HOURS;LAST PM\n007;Kärcher;1.250;05.02.2025\nU-104;Genie;80,5;25.03.2025';
  const expected = [
    { unitNumber: '007', make: 'Kärcher', hours: 1250, lastDoneAt: '2025-02-05' },
    { unitNumber: 'U-104', make: 'Genie', hours: 80.5, lastDoneAt: '2025-03-25' },
  ];

  test.each([
    ['UTF-8', csv],
    ['a byte order mark', `\uFEFF${csv}`],
    ['a title row and an empty row', `Fleet list, March\n\n${csv}`],
    ['mixed line endings', csv.replace('\n', '\r\n')],
    ['Windows-1252 and semicolons', Buffer.from(csv.replaceAll(',', ';'), 'latin1')],
    ['UTF-16 and tabs', Buffer.from(`\uFEFF${csv.replaceAll(',', '\t')}`, 'utf16le')],
    ['decimal commas, day-first dates and a title', `Flotte, Stand März\n${germanCsv}`],
    ['a unit number protected as a formula', csv.replace('007', '="007"')],
    ['a repeated header', csv.replace('U-104', 'Unit Number,Make,Hours,Last PM\nU-104')],
  ])('reads the same with %s', async (_, content) => {
    expect(await parseValues(content)).toEqual(expected);
  });

  test('reads the same from the matching sheet of a workbook', async () => {
    const buildDate = text => ({ value: new Date(text), type: Date, format: 'mm/dd/yyyy' });
    const workbook = await writeXlsxFile([
      { sheet: 'Notes', data: [['Exported in March']] },
      {
        sheet: 'Fleet',
        data: [
          ['Unit Number', 'Make', 'Hours', 'Last PM'],
          ['007', 'Kärcher', 1250, buildDate('2025-02-05')],
          ['U-104', 'Genie', 80.5, buildDate('2025-03-25')],
        ],
      },
    ]).toBuffer();

    expect(await parseValues(workbook, 'fleet.xlsx')).toEqual(expected);
  });
});

test('reads a two-line Windows-1252 file', async () => {
  expect(await parseValues(Buffer.from('Unit;Make\n007;Kärcher\n', 'latin1'))).toEqual([
    { unitNumber: '007', make: 'Kärcher' },
  ]);
});

test('reads UTF-8 whose first non-ASCII character is on row 9,000', async () => {
  const asciiRows = Array.from(
    { length: 8998 },
    (_, index) => `U-${index},Genie Industries of Redmond\n`,
  );

  const actual = await parseValues(`Unit,Make\n${asciiRows.join('')}007,Kärcher`);

  expect(actual.at(-1).make).toBe('Kärcher');
});

describe('a line error', () => {
  test('names both lines of a repeated unit number', async () => {
    const { errors } = await parseFile(`Unit,Make\nU-104,Genie${'\n'.repeat(7)}u-104,JLG`);

    expect(errors).toMatchObject([{ line: 9, message: expect.stringContaining('Lines 2 and 9') }]);
  });

  test.each([
    ['a missing unit number', ',Genie,5', { field: 'Unit number' }],
    ['text in a number column', 'B,Genie,broken', { field: 'Current hours', value: 'broken' }],
    ['an unquoted separator', 'B,Genie,1,250', { message: expect.stringContaining('more values') }],
    ['a footnote', 'Exported on March 3', { message: expect.stringContaining('a note') }],
    ['a total', 'Total,,5', { message: 'This line is a total.' }],
  ])('is reported for %s, and the other lines are kept', async (_, line, expected) => {
    const { rows, errors } = await parseFile(`Unit,Make,Hours\nA,Genie,5\n${line}`);

    expect(errors).toMatchObject([{ line: 3, ...expected }]);
    expect(rows).toMatchObject([{ line: 2 }]);
  });
});

describe('the whole file', () => {
  test.each([
    ['empty', '\n\n', 'fleet.csv', 'no rows'],
    ['only a header', 'Unit,Make\n', 'fleet.csv', 'no rows'],
    ['above 20 MB', new Uint8Array(20 * 2 ** 20 + 1), 'fleet.csv', 'larger than 20 MB'],
    ['above 100,000 rows', `Unit\n${'A\n'.repeat(100_001)}`, 'fleet.csv', 'more than 100,000 rows'],
    [
      'cut off inside quotes',
      'Unit,Make\nA,"Genie\nB,JLG',
      'fleet.csv',
      'Line 2 has an unmatched quotation mark',
    ],
    ['an image', Buffer.from('89504e470d0a1a0a00000000', 'hex'), 'fleet.png', 'cannot be read'],
    ['a damaged workbook', 'PK', 'fleet.xlsx', 'cannot be read'],
  ])('is refused when it is %s', async (_, content, fileName, expectedMessage) => {
    await expect(parseFile(content, fileName)).rejects.toThrow(expectedMessage);
  });
});
