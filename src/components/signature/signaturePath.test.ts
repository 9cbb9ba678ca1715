import { extendStroke, startStroke } from './signaturePath';

const PAD_WIDTH = 250;

test('a tap draws a dot, scaled to the signature box', () => {
  expect(startStroke('', { x: 10.1, y: 20 }, PAD_WIDTH)).toBe('M40 80 L40 80');
});

test('a point outside the pad is clamped to the box', () => {
  expect(extendStroke('M1 1', { x: -5, y: 500 }, PAD_WIDTH)).toBe('M1 1 L0 400');
});

test('a repeated point is not stored', () => {
  expect(extendStroke('M1 1 L40 80', { x: 10, y: 20 }, PAD_WIDTH)).toBe('M1 1 L40 80');
});

test('a cleared path is not extended', () => {
  expect(extendStroke('', { x: 10, y: 20 }, PAD_WIDTH)).toBe('');
});

test('a path stops growing at the maximum length', () => {
  const fullPath = `M1 1${' L2 2'.repeat(5999)}`;
  expect(extendStroke(fullPath, { x: 10, y: 20 }, PAD_WIDTH)).toBe(fullPath);
});
