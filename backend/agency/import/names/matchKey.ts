import { hash } from 'node:crypto';
import { expandAbbreviation, splitWords } from '../../../../domain/text/normalizeText';

const MAX_SLUG_LENGTH = 48;

/** Equal for spellings that differ only in case, accents, spacing, punctuation or "Mt."/"Mount". */
export function toMatchKey(text: string): string {
  const words = splitWords(text).map(expandAbbreviation);
  // Text with no words, such as the header "#", is its own key.
  return words.join('') || text.trim();
}

/** A readable id, such as `lower-range-pond-poland`, that depends on `text` alone. */
export function createSlug(text: string): string {
  const slug = splitWords(text).join('-');
  const shortSlug = slug.replace(/[^a-z\d-]/g, '').slice(0, MAX_SLUG_LENGTH);
  if (slug && shortSlug === slug) return slug;
  return `${shortSlug}-${hash('sha256', slug).slice(0, 8)}`.replace(/^-+/, '');
}
