import { formatHours, parseDecimal } from './numbers';

test.each([
  ['12', 12],
  [' 1.5 ', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['2.', 2],
  ['0,250', 0.25],
  ['1,250', 1250],
  ['1.250', 1.25],
  ['1250,125', 1250.125],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1 250', 1250],
  ['1 250,5', 1250.5],
  ['1.250.000', 1250000],
  ['-3,5', -3.5],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '-', 'abc', '12h', '1e3', '0x10', '1,2,3', '1.2.3', '12 5', 'Infinity'])(
  'parseDecimal rejects %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('formatHours groups digits and hides floating-point error', () => {
  expect(formatHours(1250.1 + 0.2)).toBe('1,250.3 h');
});
