import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCsv } from './csvFile';

const readFirstRow = (csv: string) => parse(csv, { bom: true })[0];

test('no text becomes a formula, and none is lost', () => {
  const formula = fc
    .tuple(fc.constantFrom('', ' ', '\t', '\r'), fc.constantFrom('=', '+', '-A', '@'), fc.string())
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(formula, text => {
      expect(readFirstRow(formatCsv([[text, 'next']]))).toEqual([`'${text}`, 'next']);
    }),
  );
});

test('a negative longitude stays a number', () => {
  expect(readFirstRow(formatCsv([[-69.78, '-69.78']]))).toEqual(['-69.78', '-69.78']);
});
