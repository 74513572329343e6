const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['’‘`]/g;
/** Everything but digits and letters, of which those beyond Latin-1 are kept up to the symbols. */
const SEPARATORS = /[^a-z0-9\u00df-\u1fff]+/;

const fullWordsByAbbreviation = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['ft', 'fort'],
  ['lk', 'lake'],
  ['pd', 'pond'],
  ['twp', 'township'],
  ['plt', 'plantation'],
]);

/** The words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .split(SEPARATORS)
    .filter(Boolean);
}

/** `word` comes from `splitWords`. */
export function expandAbbreviation(word: string): string {
  return fullWordsByAbbreviation.get(word) ?? word;
}

/** A comparison key: "St. Froid  Lake" and "saint-froíd lake" both give "saint froid lake". */
export function normalizeText(text: string): string {
  return splitWords(text).map(expandAbbreviation).join(' ');
}
