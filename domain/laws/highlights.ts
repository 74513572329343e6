import { expandAbbreviation, splitWords } from '../text/normalizeText';

/** A run of the characters that `splitWords` keeps in one word. */
const WORD = /([A-Za-z0-9\u00c0-\u1fff]+(?:['’‘`][A-Za-z0-9\u00c0-\u1fff]+)*)/;
const SNIPPET_LENGTH = 130;
/** How much text a snippet keeps before its first match. */
const SNIPPET_LEAD_LENGTH = 45;
const ELLIPSIS = '…';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function isMatchingWord(token: string, prefixes: readonly string[]): boolean {
  return splitWords(token)
    .map(expandAbbreviation)
    .some(word => prefixes.some(prefix => word.startsWith(prefix)));
}

/** Splits `text` at the words that start with one of `prefixes`. The segments join to `text`. */
export function splitHighlights(text: string, prefixes: readonly string[]): TextSegment[] {
  if (prefixes.length === 0) return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  for (const token of text.split(WORD).filter(Boolean)) {
    const isMatch = isMatchingWord(token, prefixes);
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += token;
    else segments.push({ text: token, isMatch });
  }
  return segments;
}

export function splitParagraphs(body: string): string[] {
  return body
    .split(/[\r\n]+/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

/** The index of the first paragraph with the most distinct `prefixes`. */
function findBestParagraphIndex(paragraphs: string[], prefixes: readonly string[]): number {
  const matchCounts = paragraphs.map(
    paragraph => prefixes.filter(prefix => isMatchingWord(paragraph, [prefix])).length,
  );
  return matchCounts.indexOf(Math.max(...matchCounts));
}

/** Drops the start of `text` when the first match would otherwise fall outside the snippet. */
function skipToFirstMatch(text: string, prefixes: readonly string[]): string {
  const [lead, match] = splitHighlights(text, prefixes);
  if (!lead || !match?.isMatch || lead.text.length < 2 * SNIPPET_LEAD_LENGTH) return text;
  const shortLead = lead.text.slice(-SNIPPET_LEAD_LENGTH).replace(/^\S*\s/, '');
  return ELLIPSIS + shortLead + text.slice(lead.text.length);
}

/** About three lines of `body` around its best match, or from its start, cut between words. */
export function createSnippet(body: string, prefixes: readonly string[]): string {
  const paragraphs = splitParagraphs(body);
  const startIndex = findBestParagraphIndex(paragraphs, prefixes);
  const remainder = (startIndex > 0 ? ELLIPSIS : '') + paragraphs.slice(startIndex).join(' ');
  const text = skipToFirstMatch(remainder, prefixes);
  if (text.length <= SNIPPET_LENGTH) return text;
  return text.slice(0, SNIPPET_LENGTH).replace(/[.,;:]?\s+\S*$/, '') + ELLIPSIS;
}
