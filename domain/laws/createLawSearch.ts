import type { Place } from '../places/place';
import { isPrefixWithTypo } from '../text/isPrefixWithTypo';
import { expandAbbreviation, normalizeText, splitWords } from '../text/normalizeText';
import { createWordIndex, MAX_TERM_COUNT } from './createWordIndex';
import type { LawSection } from './lawSection';

/** In running text, one edit turns a shorter term into too many unrelated words. */
const MIN_TYPO_TERM_LENGTH = 5;
/** The final "s" of "limits", but not of "bass" or "is". */
const PLURAL_TERM = /^(.{2,}[^s])s$/;

export interface LawMatch {
  section: LawSection;
  /** The section's places that the query names. */
  places: Place[];
}

interface LawSearchResult {
  /** Best first: by title, by the phrase in the body, by a place's name, then by scattered words. */
  matches: LawMatch[];
  /** A word is highlighted when its normalized form starts with one of these. */
  prefixes: string[];
}

/** Returns a function that gives the prefixes that a term stands for, and the words they begin. */
function createTermResolver(vocabulary: ReadonlySet<string>) {
  const vocabularyText = [...vocabulary].join('\n');
  return (term: string) => {
    const singular = term.replace(PLURAL_TERM, '$1');
    const prefixes = [vocabulary.has(singular) ? singular : term];
    if (expandAbbreviation(term) !== term) prefixes.push(expandAbbreviation(term));
    // A term holds only letters and digits, so it needs no escaping.
    const words = vocabularyText.match(new RegExp(`^(?:${prefixes.join('|')}).*`, 'gm')) ?? [];
    if (words.length > 0 || term.length < MIN_TYPO_TERM_LENGTH) return { prefixes, words };
    const corrections = [...vocabulary].filter(word => isPrefixWithTypo(term, word));
    return { prefixes: corrections, words: corrections };
  };
}

/**
 * Indexes `sections` for search by word prefixes in any order, ignoring case, accents, punctuation
 * and plurals. A term that is in no section and in no name of `places` may have one typo. Terms
 * that a section's text lacks must all be in the name and town of one of its places.
 */
export function createLawSearch(
  sections: readonly LawSection[],
  places: readonly Place[],
): (query: string) => LawSearchResult {
  const placeIndexesById = new Map(places.map((place, index) => [place.id, index]));
  const placeIndexesBySection = sections.map(({ placeIds }) =>
    placeIds.flatMap(id => placeIndexesById.get(id) ?? []),
  );
  const bodyTexts = sections.map(section => normalizeText(section.body));
  const bodies = createWordIndex(bodyTexts);
  const titles = createWordIndex(sections.map(section => normalizeText(section.title)));
  const names = createWordIndex(
    places.map(({ name, town }) => normalizeText(`${name} ${town ?? ''}`)),
  );
  const resolveTerm = createTermResolver(
    new Set([...titles.words, ...bodies.words, ...names.words]),
  );

  return query => {
    const terms = splitWords(query).slice(0, MAX_TERM_COUNT).map(resolveTerm);
    const wordsByTerm = terms.map(term => term.words);
    const titleMasks = titles.getTermMasks(wordsByTerm);
    const bodyMasks = bodies.getTermMasks(wordsByTerm);
    const nameMasks = names.getTermMasks(wordsByTerm);
    const fullMask = (1 << terms.length) - 1;
    const phrase = terms.length > 1 && normalizeText(query);

    /** The section's places that have every term which `textMask` lacks. */
    function findPlaces(sectionIndex: number, textMask: number): Place[] {
      return (placeIndexesBySection[sectionIndex] ?? [])
        .filter(placeIndex => ((nameMasks[placeIndex] ?? 0) | textMask) === fullMask)
        .map(placeIndex => places[placeIndex] as Place);
    }

    const byTitle: LawMatch[] = [];
    const byPlace: LawMatch[] = [];
    const byPhrase: LawMatch[] = [];
    const byWords: LawMatch[] = [];
    const anyNameMask = names.getCorpusMask(wordsByTerm);
    sections.forEach((section, index) => {
      const textMask = (titleMasks[index] ?? 0) | (bodyMasks[index] ?? 0);
      if (titleMasks[index] === fullMask) {
        byTitle.push({ section, places: [] });
      } else if (textMask === fullMask) {
        const hasPhrase = phrase && bodyTexts[index]?.includes(phrase);
        (hasPhrase ? byPhrase : byWords).push({ section, places: [] });
      } else if ((textMask | anyNameMask) === fullMask) {
        const namedPlaces = findPlaces(index, textMask);
        if (namedPlaces.length > 0) byPlace.push({ section, places: namedPlaces });
      }
    });
    return {
      matches: byTitle.concat(byPhrase, byPlace, byWords),
      prefixes: terms.flatMap(term => term.prefixes),
    };
  };
}
