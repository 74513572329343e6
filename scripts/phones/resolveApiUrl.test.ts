import { expect, test } from 'vitest';
import { resolveApiUrl } from './resolveApiUrl.cjs';

test('a release bundle takes an https address', () => {
  const configuredUrl = 'https://api.agency.example/v1';
  expect(resolveApiUrl({ configuredUrl, isRelease: true })).toBe(configuredUrl);
});

test.each([
  undefined,
  '',
  'api.agency.example',
  'http://api.agency.example',
  'https:api.agency.example',
  'https://user:secret@api.agency.example',
  'https://api.agency.example?key=1',
])('a release bundle rejects API_URL=%s', configuredUrl => {
  expect(() => resolveApiUrl({ configuredUrl, isRelease: true })).toThrow(
    'API_URL must be an https URL',
  );
});

test.each([
  ['ios', 'http://localhost:3000'],
  ['android', 'http://10.0.2.2:3000'],
])('a debug bundle for %s defaults to %s', (platform, expectedUrl) => {
  expect(resolveApiUrl({ isRelease: false, platform })).toBe(expectedUrl);
});

test('a debug bundle takes an http address', () => {
  const configuredUrl = 'http://localhost:4000';
  expect(resolveApiUrl({ configuredUrl, isRelease: false })).toBe(configuredUrl);
});
