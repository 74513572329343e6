import type { Place } from '../places/place';
import { isPrefixWithTypo } from '../text/isPrefixWithTypo';
import { expandAbbreviation, normalizeText, splitWords } from '../text/normalizeText';
import type { LawSection } from './lawSection';

/** In running text, one edit turns a shorter word into too many unrelated words. */
const MIN_TYPO_WORD_LENGTH = 5;
/** The final "s" of "limits", but not of "bass" or "is". */
const PLURAL_WORD = /^(.{2,}[^s])s$/;

export interface LawMatch {
  section: LawSection;
  /** The section's places that the query names. */
  places: Place[];
}

export interface LawSearchResult {
  /** Best first: by title, by a place's name, by the phrase in the body, then by scattered words. */
  matches: LawMatch[];
  /** A word is highlighted when its normalized form starts with one of these. */
  prefixes: string[];
}

/** The word prefixes of which any one satisfies a word of the query. */
type Term = string[];

/** A space precedes each word, so that " prefix" finds the start of a word. */
function toSearchText(text: string): string {
  return ` ${normalizeText(text)}`;
}

function hasTerm(searchText: string, term: Term): boolean {
  return term.some(prefix => searchText.includes(` ${prefix}`));
}

function hasTerms(searchText: string, terms: Term[]): boolean {
  return terms.every(term => hasTerm(searchText, term));
}

function createEntry(section: LawSection, placesById: Map<string, Place>) {
  const titleText = toSearchText(section.title);
  return {
    section,
    titleText,
    fullText: titleText + toSearchText(section.body),
    places: section.placeIds
      .flatMap(id => placesById.get(id) ?? [])
      .map(place => ({ place, text: toSearchText(`${place.name} ${place.town ?? ''}`) })),
  };
}

/** Terms that the section's text lacks must all be in the name and town of one of its places. */
function matchEntry(entry: ReturnType<typeof createEntry>, terms: Term[], phrase: string) {
  const { section, titleText, fullText } = entry;
  const findPlaces = (placeTerms: Term[]) =>
    entry.places.filter(({ text }) => hasTerms(text, placeTerms)).map(({ place }) => place);

  if (hasTerms(titleText, terms)) return { section, places: [], rank: 0 };
  const namedPlaces = findPlaces(terms);
  if (namedPlaces.length > 0) return { section, places: namedPlaces, rank: 1 };
  if (fullText.includes(phrase)) return { section, places: [], rank: 2 };
  const missingTerms = terms.filter(term => !hasTerm(fullText, term));
  if (missingTerms.length === 0) return { section, places: [], rank: 3 };
  const places = findPlaces(missingTerms);
  return places.length > 0 ? { section, places, rank: 3 } : undefined;
}

/**
 * Indexes `sections` for search by word prefixes in any order, ignoring case, accents, punctuation
 * and plurals. A word that is in no section and in no name of `places` may have one typo.
 */
export function createLawSearch(
  sections: readonly LawSection[],
  places: readonly Place[],
): (query: string) => LawSearchResult {
  const placesById = new Map(places.map(place => [place.id, place]));
  const entries = sections.map(section => createEntry(section, placesById));
  const texts = entries.flatMap(entry => [entry.fullText, ...entry.places.map(({ text }) => text)]);
  // Without the other places' names, "Togus" would pass for a misspelling of "togue".
  texts.push(toSearchText(places.map(place => place.name).join(' ')));
  const vocabulary = [...new Set(texts.join('').split(' '))];
  const vocabularyText = ` ${vocabulary.join(' ')}`;

  function createTerm(word: string): Term {
    const singular = word.replace(PLURAL_WORD, '$1');
    const stem = vocabulary.includes(singular) ? singular : word;
    const term = [...new Set([stem, expandAbbreviation(word)])];
    if (word.length < MIN_TYPO_WORD_LENGTH || hasTerm(vocabularyText, term)) return term;
    return vocabulary.filter(candidate => isPrefixWithTypo(word, candidate));
  }

  return query => {
    const terms = splitWords(query).map(createTerm);
    const phrase = toSearchText(query);
    const matches = entries
      .flatMap(entry => matchEntry(entry, terms, phrase) ?? [])
      .sort((first, second) => first.rank - second.rank);
    return { matches, prefixes: terms.flat() };
  };
}
