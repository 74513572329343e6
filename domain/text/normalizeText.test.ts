import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeText } from './normalizeText';

test.each([
  ['  LONG   pond ', 'long pond'],
  ['Rivière Noire', 'riviere noire'],
  ['St. Froid Lake', 'saint froid lake'],
  ['St.George', 'saint george'],
  ['Mt Vernon', 'mount vernon'],
  ['Jamie’s (Jimmie) Pond', 'jamies jimmie pond'],
  ['Dover–Foxcroft', 'dover foxcroft'],
  ['T3 R11 WELS', 't3 r11 wels'],
  ['?!', ''],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
  );
});
