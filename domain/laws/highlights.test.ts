import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSnippet, splitHighlights } from './highlights';

describe('splitHighlights', () => {
  test('marks each whole word that starts with a prefix, as it is written', () => {
    const segments = splitHighlights('The Owner’s café; no landowner.', ['owner', 'cafe']);

    const matches = segments.filter(segment => segment.isMatch);
    expect(matches.map(segment => segment.text)).toEqual(['Owner’s', 'café']);
  });

  test('never changes the text', () => {
    const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(anyText, fc.array(fc.string({ maxLength: 2 })), (text, prefixes) => {
        const segments = splitHighlights(text, prefixes);
        expect(segments.map(segment => segment.text).join('')).toBe(text);
      }),
    );
  });
});

describe('createSnippet', () => {
  test('keeps a short body whole', () => {
    expect(createSnippet('First rule.\n\nSecond rule.', [])).toBe('First rule. Second rule.');
  });

  test('is empty for an empty body', () => {
    expect(createSnippet('', ['trout'])).toBe('');
  });

  test('cuts a long body between words', () => {
    expect(createSnippet('regulation '.repeat(50), [])).toMatch(/^(regulation )+regulation…$/);
  });

  test('starts at the paragraph with the most matches, and marks the omission', () => {
    const body = 'Trout season.\nSalmon season.\nSalmon limit.';

    expect(createSnippet(body, ['salmon', 'limit'])).toBe('…Salmon limit.');
  });

  test('contains the match wherever it is', () => {
    fc.assert(
      fc.property(fc.nat(200), fc.nat(200), (wordCountBefore, wordCountAfter) => {
        const body = `${'rule '.repeat(wordCountBefore)}togue${' rule'.repeat(wordCountAfter)}`;
        expect(createSnippet(body, ['togue'])).toContain('togue');
      }),
    );
  });
});
