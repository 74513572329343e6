import { createSingleLineSchema } from './singleLineText';

const MAX_NAME_LENGTH = 100;
const GENERATION_SUFFIX = /[\s,]+(jr|sr|ii|iii|iv)\.?$/i;

export const personNameSchema = createSingleLineSchema(MAX_NAME_LENGTH).refine(
  name => /\p{L}/u.test(name),
  'account_name_invalid',
);

/** Equal for two spellings that differ only in case, accents, spaces or punctuation. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** The last word before any generation suffix: "Pat O'Brien Jr." gives "O'Brien". */
export function getSurname(fullName: string): string {
  const name = fullName.replace(GENERATION_SUFFIX, '');
  return name.slice(name.lastIndexOf(' ') + 1);
}

/** Records differ in whether they keep a particle, so "St. Pierre" also matches "Pierre". */
export function isSameSurname(first: string, second: string): boolean {
  return (
    getNameKey(first) === getNameKey(second) ||
    getNameKey(getSurname(first)) === getNameKey(getSurname(second))
  );
}

/** "Pat O'Brien Jr." gives "PO". */
export function getInitials(fullName: string): string {
  const names = fullName.includes(' ') ? [fullName, getSurname(fullName)] : [fullName];
  return names.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}
