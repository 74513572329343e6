import fc from 'fast-check';
import { expect, test } from 'vitest';
import { vehicleRuleCases } from '../../test/factories/vehicleRuleCases';
import { createVehicleFormSchema, parseLengthFt } from './vehicleForm';

const schema = createVehicleFormSchema('2027-05-01');
const boat = {
  type: 'boat',
  make: 'Lund',
  model: 'Fury',
  year: '2019',
  serial: 'ABC12345',
  lengthFt: '16',
  propulsion: 'motor',
};

function listInvalidFields(overrides) {
  return schema.safeParse({ ...boat, ...overrides }).error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each(vehicleRuleCases)('%s %j is accepted: %s', (field, value, isValid) => {
  expect(listInvalidFields({ [field]: String(value ?? '') })).toEqual(isValid ? [] : [field]);
});

test('an empty form reports every field at once', () => {
  const emptyFields = { make: '', model: '', year: '', serial: '', lengthFt: '' };
  expect(listInvalidFields(emptyFields)).toEqual(Object.keys(emptyFields));
});

test('a snowmobile drops the length and propulsion that were entered for a boat', () => {
  const details = schema.parse({ ...boat, type: 'snowmobile', lengthFt: 'long' });
  expect(details).toMatchObject({ lengthFt: null, propulsion: null });
});

test('case, spaces and hyphens never change a serial', () => {
  const separator = fc.constantFrom('', ' ', '-', '–', ' - ');
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{5,17}$/), separator, (serial, separatorText) => {
      const typedSerial = [...serial.toLowerCase()].join(separatorText);
      expect(schema.parse({ ...boat, serial: typedSerial }).serial).toBe(serial);
    }),
  );
});

test.each([
  [' 16 ', 16],
  ['16.5', 16.5],
  ['16,5', 16.5],
  ['16 FT', 16],
  ['16’ 6”', 16.5],
  ['', null],
  ['1,000', NaN],
  ['5 m', NaN],
  ['-4', NaN],
])('the length %j reads as %s', (text, expectedLength) => {
  expect(parseLengthFt(text)).toBe(expectedLength);
});
