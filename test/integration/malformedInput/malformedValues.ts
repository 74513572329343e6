import fc from 'fast-check';

const RANDOM_VALUE_COUNT = 12;

const numberLiterals = [
  ...['0', '-0', '-1', '0.5', '1.0000000001', '1e-320', '1e999', '-1e999', '1e21'],
  ...['2147483648', '-2147483649', '9007199254740993'],
];

const structureLiterals = [
  ...['null', 'true', '[]', '{}', '[null]', '{"__proto__":{"id":1}}'],
  '['.repeat(20_000) + ']'.repeat(20_000),
];

const texts = [
  ...['', ' ', '\0', '\ud800', '\u200b', '\u0301', '🦃', 'İß', '\r\n', '%', '\\', "' or 1=1 --"],
  ...['constructor', '__proto__', '{{value}}', '$&', 'NaN', 'Infinity', '0x10'],
  ...['00000000-0000-0000-0000-000000000000', '3f2c1b9e-7a44-4c1d-9b1e-5d6f7a8b9c0d'],
  ...['\ufdfa'.repeat(50), 'x'.repeat(99), '9'.repeat(5000), 'x'.repeat(70_000)],
];

const dates = [
  ...['0000-01-01', '0001-01-01', '1899-12-31', '2023-02-29', '9999-12-31', '+275760-09-13'],
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['2016-12-31T23:59:60Z', '2024-03-10T02:30:00-23:59', '2024-07-20T11:00:00.123456789012Z'],
];

const randomValues = fc.sample(
  fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.double(),
    fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31') }),
  ),
  RANDOM_VALUE_COUNT,
);

/** Values close to `validValue`, which are the likeliest to pass validation. */
function deriveValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') return [-validValue, validValue + 0.5, String(validValue)];
  if (Array.isArray(validValue)) {
    return [2, 20, 500].map(copyCount => Array(copyCount).fill(validValue).flat());
  }
  if (typeof validValue !== 'string') return [];
  return [
    validValue.toUpperCase(),
    validValue.slice(0, -1),
    validValue.replace(/Z$/, '+23:59'),
    ` ${validValue}\n`,
    `${validValue}\0`,
    [validValue],
  ];
}

/** Replacements for one valid value, as JSON text: no JavaScript value serializes to `1e999`. */
export function listMalformedLiterals(validValue: unknown): string[] {
  const values = [...texts, ...dates, ...randomValues, ...deriveValues(validValue)];
  return [...numberLiterals, ...structureLiterals, ...values.map(value => JSON.stringify(value))];
}
