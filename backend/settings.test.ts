import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { defaultSettings } from '../dev/defaultSettings';
import { parseSettings } from './settings';

const validEnvironment = { ...defaultSettings, DATABASE_URL: 'postgres:///pinewater' };

function generatePrivateKey(type: 'ed25519' | 'x25519'): string {
  const { privateKey } = generateKeyPairSync(type);
  return privateKey.export({ type: 'pkcs8', format: 'der' }).toString('base64');
}

test.each([
  'DATABASE_URL',
  'SMTP_URL',
  'AGENCY_NAME',
  'AGENCY_PHONE',
  'AGENCY_EMAIL',
  'PAYMENT_PAGE_URL',
  'PAYMENT_NOTICE_SECRET',
  'LICENSE_SIGNING_KEY',
])('%s has no default', name => {
  expect(() => parseSettings({})).toThrow(`${name}: is not set`);
});

test('a blank required variable is reported as unset', () => {
  expect(() => parseSettings({ ...validEnvironment, AGENCY_NAME: '  ' })).toThrow(
    'AGENCY_NAME: is not set',
  );
});

test('a blank optional variable takes its default', () => {
  expect(parseSettings({ ...validEnvironment, PORT: '' }).PORT).toBe(3000);
});

test('a blank variable does not override an earlier environment', () => {
  expect(parseSettings(validEnvironment, { SMTP_URL: '' }).SMTP_URL).toBe(defaultSettings.SMTP_URL);
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const settings = parseSettings(validEnvironment, { TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
  expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test('a generated Ed25519 key is accepted', () => {
  const LICENSE_SIGNING_KEY = generatePrivateKey('ed25519');
  expect(parseSettings(validEnvironment, { LICENSE_SIGNING_KEY })).toMatchObject({
    LICENSE_SIGNING_KEY,
  });
});

test.each([
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['RATE_LIMIT_PER_MINUTE', '-25'],
  ['PAYMENT_NOTICE_SECRET', 'whsec_short'],
  ['LICENSE_SIGNING_KEY', generatePrivateKey('x25519')],
])('an invalid %s is named without its value', (name, value) => {
  const parse = () => parseSettings(validEnvironment, { [name]: value });
  expect(parse).toThrow(`${name}: `);
  expect(parse).not.toThrow(value);
});
