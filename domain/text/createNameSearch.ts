import { isPrefixWithTypo } from './isPrefixWithTypo';
import { expandAbbreviation, normalizeText, splitWords } from './normalizeText';

/** One edit turns a shorter term into too many unrelated words. */
const MIN_TYPO_TERM_LENGTH = 3;

interface NameSearchFields<Item> {
  /** Every name of the item, such as a common and a scientific name. */
  getNames(item: Item): string[];
  /** Words that narrow a search but rank below the names, such as the item's town. */
  getContext?(item: Item): string;
}

interface SearchOptions<Item> {
  limit: number;
  /** Orders equally good matches, lowest first. By default the shortest name comes first. */
  getSortKey?(item: Item): number;
}

export type NameSearch<Item> = (query: string, options: SearchOptions<Item>) => Item[];

/** In `nameText` and `fullText` a space precedes each word, so " term" finds a word's prefix. */
interface Entry<Item> {
  item: Item;
  names: string[];
  nameText: string;
  fullText: string;
}

/** The substrings of which any one satisfies a term of the query. */
type TermPatterns = string[];

function createEntry<Item>(item: Item, fields: NameSearchFields<Item>): Entry<Item> {
  const names = fields.getNames(item).map(normalizeText);
  const nameText = ` ${names.join(' ')} `;
  const context = fields.getContext ? `${normalizeText(fields.getContext(item))} ` : '';
  return { item, names, nameText, fullText: nameText + context };
}

function includesAny(text: string, patterns: TermPatterns): boolean {
  return patterns.some(pattern => text.includes(pattern));
}

function filterByTerm<Item>(entries: Entry<Item>[], patterns: TermPatterns): Entry<Item>[] {
  // This runs over every entry on each keystroke, and most terms have a single pattern.
  const [pattern] = patterns;
  return pattern && patterns.length === 1
    ? entries.filter(entry => entry.fullText.includes(pattern))
    : entries.filter(entry => includesAny(entry.fullText, patterns));
}

/** "st" may abbreviate "saint" or begin "stream". */
function getExactPatterns(term: string): TermPatterns {
  const fullWord = expandAbbreviation(term);
  return fullWord === term ? [` ${term}`] : [` ${term}`, ` ${fullWord} `];
}

/** Adds the words that `term` misspells, and the word pairs that it runs together. */
function getTypoPatterns(term: string, vocabulary: string[]): TermPatterns {
  const patterns = getExactPatterns(term);
  if (term.length < MIN_TYPO_TERM_LENGTH) return patterns;
  for (const word of vocabulary) {
    if (isPrefixWithTypo(term, word)) patterns.push(` ${word} `);
    else if (term.startsWith(word)) patterns.push(` ${word} ${term.slice(word.length)}`);
  }
  return patterns;
}

/**
 * Best first: a whole name, the start of a name, all of a name's words (misspelled or reordered),
 * some of its words, and words of the context.
 */
function groupByRelevance<Item>(matches: Entry<Item>[], words: string[], terms: TermPatterns[]) {
  const typedPhrase = words.join(' ');
  const phrase = normalizeText(typedPhrase);
  const startsWithPhrase = (name: string) =>
    name.startsWith(phrase) || name.startsWith(typedPhrase);

  function getRank({ names, nameText }: Entry<Item>): number {
    if (names.includes(phrase)) return 0;
    if (names.some(startsWithPhrase)) return 1;
    if (!terms.every(patterns => includesAny(nameText, patterns))) return 4;
    return names.some(name => name.split(' ').length === terms.length) ? 2 : 3;
  }

  const groups: Entry<Item>[][] = [[], [], [], [], []];
  for (const entry of matches) groups[getRank(entry)]?.push(entry);
  return groups;
}

/**
 * Indexes `items` for search by word prefixes in any order, ignoring case, accents and punctuation.
 * When nothing matches as typed, each term may have one typo, or a space may be missing or extra.
 */
export function createNameSearch<Item>(
  items: readonly Item[],
  fields: NameSearchFields<Item>,
): NameSearch<Item> {
  const entries = items.map(item => createEntry(item, fields));
  let vocabulary: string[] | undefined;

  function getVocabulary(): string[] {
    vocabulary ??= [...new Set(entries.flatMap(entry => entry.fullText.trim().split(' ')))];
    return vocabulary;
  }

  /** Readings of the query, from the most literal to the most forgiving. */
  function* generateReadings(words: string[]): Generator<TermPatterns[]> {
    yield words.map(getExactPatterns);
    const isKnown = (term: string) => getVocabulary().some(word => word.startsWith(term));
    const correctTerm = (term: string) => getTypoPatterns(term, getVocabulary());
    yield words.map(term => (isKnown(term) ? getExactPatterns(term) : correctTerm(term)));
    if (words.length === 1) return;
    yield [words.slice(0, 2).join(''), ...words.slice(2)].map(getExactPatterns);
    yield words.map(correctTerm);
  }

  function findGroups(words: string[]): Entry<Item>[][] {
    if (words.length === 0) return [];
    for (const terms of generateReadings(words)) {
      const matches = terms.reduce(filterByTerm, entries);
      if (matches.length > 0) return groupByRelevance(matches, words, terms);
    }
    return [];
  }

  return (query, { limit, getSortKey }) => {
    let results: Item[] = [];
    for (const group of findGroups(splitWords(query))) {
      if (results.length >= limit) break;
      const sortedItems = group
        .map(({ item, nameText }) => ({ item, key: getSortKey?.(item) ?? nameText.length }))
        .sort((first, second) => first.key - second.key)
        .slice(0, limit - results.length)
        .map(({ item }) => item);
      results = results.concat(sortedItems);
    }
    return results;
  };
}
