import {
  fixedSpellings,
  townshipSurveyPattern,
  waterNameAbbreviations,
  waterQualifierAbbreviations,
  waterQualifiers,
  waterTypeLetters,
} from '../../../../region/abbreviations';

const WORD_PATTERN = /[\p{L}\d][\p{L}\d'’]*/gu;
const MINOR_WORD_PATTERN = /(?<=[\p{L}\d] )(and|at|au|de|du|in|of|on|the)(?= )/giu;
const FIXED_SPELLING_PATTERN = new RegExp(`\\b(${fixedSpellings.join('|')})\\b`, 'gi');
const MISSING_SPACE_PATTERN = /,(?=\S)|(?<=\p{L}{2})\.(?=\p{L})/gu;
/** A word, or two initials such as "W.B.", with any final period. */
const ABBREVIATION_PATTERN = /(\p{L}\.\p{L}(?=\.)|[\p{L}'’]+)\.?(?!\p{L})/gu;
/** A lone letter that follows a word and ends a name. */
const TYPE_LETTER_PATTERN = /(?<=\S )([a-z])\.?(?= ?($|[()#,&/]|outlet|inlet))/gi;
const TRAILING_PARENTHESES_PATTERN = /^(.+?) ?\(([^()]+)\)$/;

const fixedSpellingsByLowerCase = new Map(fixedSpellings.map(text => [text.toLowerCase(), text]));

function capitalizeWord(word: string): string {
  const isAlreadyCapitalized = /\p{Lu}.*\p{Ll}/u.test(word);
  if (isAlreadyCapitalized) return word;
  const isTownshipNumber = /^\p{L}\d/u.test(word);
  if (isTownshipNumber) return word.toUpperCase();
  return word.toLowerCase().replace(/(?<=^|^mc|^o['’])\p{L}/gu, letter => letter.toUpperCase());
}

/** "CHAIN OF PONDS TWP" becomes "Chain of Ponds Twp", and "t2 r9 wels" becomes "T2 R9 WELS". */
export function toTitleCase(text: string): string {
  return text
    .replace(WORD_PATTERN, capitalizeWord)
    .replace(MINOR_WORD_PATTERN, word => word.toLowerCase())
    .replace(townshipSurveyPattern, survey => survey.toUpperCase())
    .replace(
      FIXED_SPELLING_PATTERN,
      match => fixedSpellingsByLowerCase.get(match.toLowerCase()) ?? match,
    );
}

/** Keeps a mixed-case name as its owner writes it, such as "LL Cote" or "deHart's". */
export function formatProperName(name: string): string {
  const isMixedCase = name !== name.toUpperCase() && name !== name.toLowerCase();
  return isMixedCase ? name : toTitleCase(name);
}

function moveQualifierToFront(name: string): string {
  const [, baseName, qualifier] = TRAILING_PARENTHESES_PATTERN.exec(name) ?? [];
  if (!baseName || !qualifier) return name;
  const words = (qualifier.toLowerCase().match(/[^ .]+/g) ?? []).map(
    word => waterQualifierAbbreviations.get(word) ?? word,
  );
  return words.every(word => waterQualifiers.has(word)) ? [...words, baseName].join(' ') : name;
}

/** "RANGE P (LOWER)" becomes "Lower Range Pond". `name` has single spaces. */
export function formatWaterName(name: string): string {
  const expandedName = name
    .replace(MISSING_SPACE_PATTERN, '$& ')
    .replace(
      ABBREVIATION_PATTERN,
      (match, word: string) => waterNameAbbreviations.get(word.toLowerCase()) ?? match,
    )
    .replace(
      TYPE_LETTER_PATTERN,
      (match, letter: string) => waterTypeLetters.get(letter.toLowerCase()) ?? match,
    );
  return toTitleCase(moveQualifierToFront(expandedName));
}
