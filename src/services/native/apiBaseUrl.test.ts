import { parseApiBaseUrl } from './apiBaseUrl';

test('a release build rejects plain HTTP', () => {
  expect(() => parseApiBaseUrl('http://shop.example', { isRelease: true })).toThrow(
    'must start with https://,',
  );
});

test('a debug build accepts plain HTTP', () => {
  expect(parseApiBaseUrl('http://localhost:8080', { isRelease: false })).toBe(
    'http://localhost:8080',
  );
});

test('a trailing slash is removed', () => {
  expect(parseApiBaseUrl('https://shop.example/', { isRelease: true })).toBe(
    'https://shop.example',
  );
});
