import { fishSpeciesAliases } from '../../../../region/fishSpecies';
import { towns } from '../../../../region/towns';
import { formatProperName, formatWaterName, toTitleCase } from '../names/formatName';
import { toMatchKey } from '../names/matchKey';
import { ValueError, type ValueParser } from './ValueError';

const MAX_LINE_LENGTH = 200;
const MAX_PARAGRAPHS_LENGTH = 50_000;
const LIST_SEPARATOR_PATTERN = /[|;\r\n]/;

function assertLength(text: string, maxLength: number): void {
  if (text.length > maxLength) throw new ValueError(`is longer than ${maxLength} characters`);
}

export function parseLine(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  assertLength(line, MAX_LINE_LENGTH);
  return line;
}

export function parseParagraphs(text: string): string {
  assertLength(text, MAX_PARAGRAPHS_LENGTH);
  return text.replace(/\r\n?/g, '\n');
}

/** Two stray quotation marks, such as ditto marks, turn the rows between them into one cell. */
function parseName(text: string): string {
  if (/[\r\n]/.test(text) && text.split(/[,;\t]/).length > 3) {
    throw new ValueError('runs over several rows; check for a stray quotation mark');
  }
  return parseLine(text);
}

export const parseWaterName = (text: string) => formatWaterName(parseName(text));
export const parseProperName = (text: string) => formatProperName(parseName(text));

const regionSpellingsByKey = new Map(
  towns.flatMap(({ name, county }) => [name, county]).map(name => [toMatchKey(name), name]),
);

/** A town on the region's list takes the spelling that it has there. */
export function parseTown(text: string): string {
  const name = parseName(text);
  return regionSpellingsByKey.get(toMatchKey(name)) ?? toTitleCase(name);
}

export const parseCounty = (text: string) => parseTown(text.replace(/ county$/i, ''));

/** Codes are text: 043 and 0043 are different waters. */
export const parseCode = (text: string) => parseLine(text).toUpperCase();

export function parseList(text: string): string[] {
  const items = text.split(LIST_SEPARATOR_PATTERN).map(item => parseLine(item.trim()));
  return [...new Set(items.filter(Boolean))];
}

/** For items that hold no commas themselves, which people then separate with commas. */
export function parseCommaList(text: string): string[] {
  return parseList(LIST_SEPARATOR_PATTERN.test(text) ? text : text.replaceAll(',', '|'));
}

function indexByAlias<Choice extends string>(aliasesByChoice: Record<Choice, string[]>) {
  const choices = Object.keys(aliasesByChoice) as Choice[];
  return new Map(
    choices.flatMap(choice =>
      [choice, ...aliasesByChoice[choice]].map(alias => [toMatchKey(alias), choice] as const),
    ),
  );
}

export function createChoiceParser<Choice extends string>(
  aliasesByChoice: Record<Choice, string[]>,
): ValueParser<Choice> {
  const choicesByKey = indexByAlias(aliasesByChoice);
  return text => {
    const choice = choicesByKey.get(toMatchKey(text));
    if (!choice) throw new ValueError(`is not one of: ${Object.keys(aliasesByChoice).join(', ')}`);
    return choice;
  };
}

const parseYesOrNo = createChoiceParser({
  yes: ['y', 'true', 't', '1', 'x', 'active'],
  no: ['n', 'false', 'f', '0', 'inactive'],
});

export const parseBoolean = (text: string) => parseYesOrNo(text) === 'yes';

const fishSpeciesByKey = indexByAlias(fishSpeciesAliases);

export function parseFishSpecies(text: string): string {
  const knownSpecies = fishSpeciesByKey.get(toMatchKey(text));
  if (knownSpecies) return knownSpecies;
  if (!/\p{L}{4}/u.test(text)) {
    throw new ValueError('is not a known species code; write the name, such as Brook trout');
  }
  return parseName(text)
    .toLowerCase()
    .replace(/^./, letter => letter.toUpperCase());
}
