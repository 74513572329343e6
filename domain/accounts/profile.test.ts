import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildProfile } from '../../test/factories/accounts';
import { profileSchema } from './profile';

test.each([
  ['fullName', "  Pat   O'Brien ", "Pat O'Brien"],
  ['fullName', 'Rene\u0301e Co\u0302te\u0301', 'Renée Côté'],
  ['fullName', 'Pat\r\nSmith', 'Pat Smith'],
  ['fullName', '李明', '李明'],
  ['dob', '6/5/1985', '1985-06-05'],
  ['dob', '06-15-1985', '1985-06-15'],
  ['phone', '(207) 555-0100', '(207) 555-0100'],
  ['phone', '+1 207.555.0100', '(207) 555-0100'],
  ['phone', '\u202d207\u2011555\u20110100\u202c', '(207) 555-0100'],
  ['phone', '+44 20 7946 0958', '+442079460958'],
  ['state', ' maine ', 'ME'],
  ['state', 'N.H.', 'NH'],
  ['zip', '04330-1234', '04330-1234'],
  ['zip', '043301234', '04330-1234'],
])('normalizes the %s %j', (field, input, expected) => {
  expect(profileSchema.parse(buildProfile({ [field]: input }))[field]).toBe(expected);
});

test.each([
  ['fullName', '   ', 'field_required'],
  ['fullName', '123', 'account_name_invalid'],
  ['fullName', 'x'.repeat(101), 'field_too_long'],
  ['dob', '02/30/1985', 'account_birth_date_invalid'],
  ['dob', '6/15/85', 'account_birth_date_invalid'],
  ['dob', '15/06/1985', 'account_birth_date_invalid'],
  ['phone', '555-0100', 'account_phone_invalid'],
  ['state', 'Mian', 'account_state_invalid'],
  ['zip', '4330', 'account_zip_invalid'],
  ['residency', undefined, 'account_residency_required'],
])('rejects the %s %j', (field, input, expectedCode) => {
  const { error } = profileSchema.safeParse(buildProfile({ [field]: input }));

  expect(error.issues[0]).toMatchObject({ path: [field], message: expectedCode });
});

test('accepts a Canadian address', () => {
  const profile = buildProfile({ state: 'Québec', zip: 'g1r4p5', residency: 'nonresident' });

  expect(profileSchema.parse(profile)).toMatchObject({ state: 'QC', zip: 'G1R 4P5' });
});

test('rejects a ZIP code in a Canadian province', () => {
  const { error } = profileSchema.safeParse(buildProfile({ state: 'NB', zip: '04330' }));

  expect(error.issues[0].message).toBe('account_postal_code_invalid');
});

test('accepts an overseas address from a nonresident', () => {
  const profile = buildProfile({ state: 'Scotland', zip: 'EH1 1YZ', residency: 'nonresident' });

  expect(profileSchema.parse(profile)).toEqual(profile);
});

test('the server leaves a profile that the phone has parsed unchanged', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 10 }).map(suffix => `A${suffix}`);

  fc.assert(
    fc.property(fc.record({ fullName: text, street: text, city: text }), overrides => {
      const parsedProfile = profileSchema.parse(buildProfile(overrides));
      expect(profileSchema.parse(parsedProfile)).toEqual(parsedProfile);
    }),
  );
});
