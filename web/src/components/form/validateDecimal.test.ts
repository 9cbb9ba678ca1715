import { expect, test } from 'vitest';
import { validateDecimal } from './validateDecimal';

const limits = { min: 0, max: 5000, maxFractionDigits: 2 };

test.each(['', '1,5', '1,250', '1.250,50', '0'])('accepts %j', text => {
  expect(validateDecimal(text, limits)).toBe('');
});

test.each([
  ['1,2,5', 'Enter a number.'],
  ['-1', 'Enter 0 or more.'],
  ['5,001', 'Enter 5000 or less.'],
  ['0.125', 'Use at most 2 decimal places.'],
  ['1.250', 'Enter 1.25 or 1250.'],
])('rejects %j', (text, expected) => {
  expect(validateDecimal(text, limits)).toBe(expected);
});
