import { TURKEY_SPECIES, type Product } from '../../../../domain/store/product';
import type { CalendarDate } from '../../../../domain/dates/calendarDate';
import { createSlug } from '../names/matchKey';
import type { Columns } from '../table/columns';
import type { Row } from '../table/Row';
import { createIntegerParser, parsePriceInCents } from '../values/parseNumber';
import {
  createChoiceParser,
  parseCode,
  parseLine,
  parseList,
  parseParagraphs,
} from '../values/parseText';
import type { ValueParser } from '../values/ValueError';
import { activityAliases } from './lawImporter';

const AGE_HEADER_PATTERN = /(?<![a-z])ages?(?![a-z])/i;

export const productColumns = {
  code: { headers: ['Code', 'Product Code', 'SKU'], isRequired: true },
  name: {
    headers: ['Name', 'Product Name'],
    fallbackHeaders: ['Product', 'Title'],
    isRequired: true,
  },
  kind: { headers: ['Kind'], fallbackHeaders: ['Product Type', 'Type'], isRequired: true },
  activity: { headers: ['Activity'], fallbackHeaders: ['Category'], isRequired: true },
  price: {
    headers: ['Price', 'Price (dollars)', 'Price (USD)'],
    fallbackHeaders: ['Fee', 'Cost'],
    isRequired: true,
  },
  validFrom: {
    headers: ['Valid From', 'Start Date'],
    fallbackHeaders: ['From', 'Start'],
    isRequired: true,
  },
  validTo: {
    headers: ['Valid To', 'Valid Through', 'Valid Until', 'End Date'],
    fallbackHeaders: ['To', 'End', 'Expires'],
    isRequired: true,
  },
  description: { headers: ['Description'] },
  residency: { headers: ['Residency'], similarHeaderPattern: /resid/i },
  minAge: {
    headers: ['Min Age', 'Minimum Age', 'Age Min'],
    similarHeaderPattern: AGE_HEADER_PATTERN,
  },
  maxAge: {
    headers: ['Max Age', 'Maximum Age', 'Age Max'],
    similarHeaderPattern: AGE_HEADER_PATTERN,
  },
  requiredLicenseCodes: {
    headers: ['Requires', 'Required License', 'Required Licenses', 'Required License Codes'],
  },
  species: { headers: ['Species'] },
  harvestLimit: { headers: ['Harvest Limit', 'Bag Limit'], similarHeaderPattern: /limit/i },
  vehicleType: { headers: ['Vehicle Type'] },
  termMonths: { headers: ['Term Months', 'Months'] },
} satisfies Columns<string>;

export type ProductField = keyof typeof productColumns;

const parseKind = createChoiceParser<Product['kind']>({
  license: ['licence'],
  permit: [],
  registration: [],
});
const parseActivity = createChoiceParser<Product['activity']>({
  ...activityAliases,
  combination: ['combo'],
});
const parseResidency = createChoiceParser<Product['residency']>({
  resident: ['res', 'R'],
  nonresident: ['nonres', 'NR'],
  any: ['all', 'both', 'either'],
});
const parseVehicleType = createChoiceParser<NonNullable<Product['vehicleType']>>({
  snowmobile: [],
  atv: [],
  boat: ['watercraft'],
});
const parseAge = createIntegerParser(0, 150);
const parseHarvestLimit = createIntegerParser(1, 1000);
const parseTermMonths = createIntegerParser(1, 120);
const parseCodes = (text: string) => parseList(text).map(parseCode);

function parseGameSpecies(text: string): string {
  const species = parseLine(text).toLowerCase();
  return /^(wild )?turkeys?$/.test(species) ? TURKEY_SPECIES : species;
}

export function parseProductRow(
  row: Row<ProductField>,
  parseDate: ValueParser<CalendarDate>,
): Product {
  const code = row.readRequired('code', parseCode);
  const kind = row.readRequired('kind', parseKind);
  const validFrom = row.readRequired('validFrom', parseDate);
  const validTo = row.readRequired('validTo', parseDate);
  if (validTo < validFrom)
    throw row.createError('it ends before it starts', 'validFrom', 'validTo');
  const minAge = row.readOptional('minAge', parseAge) ?? 0;
  const maxAge = row.readOptional('maxAge', parseAge);
  if (maxAge !== null && maxAge < minAge) {
    throw row.createError('the maximum age is below the minimum', 'minAge', 'maxAge');
  }
  const isRegistration = kind === 'registration';

  return {
    id: createSlug(`${code} ${validFrom}`),
    code,
    kind,
    validFrom,
    validTo,
    minAge,
    maxAge,
    name: row.readRequired('name', parseLine),
    description: row.readOptional('description', parseParagraphs) ?? '',
    activity: row.readRequired('activity', parseActivity),
    price: row.readRequired('price', parsePriceInCents),
    residency: row.readOptional('residency', parseResidency) ?? 'any',
    requiredLicenseCodes:
      kind === 'permit' ? row.readRequired('requiredLicenseCodes', parseCodes) : [],
    species: row.readOptional('species', parseGameSpecies),
    harvestLimit: row.readOptional('harvestLimit', parseHarvestLimit),
    vehicleType: isRegistration ? row.readRequired('vehicleType', parseVehicleType) : null,
    termMonths: isRegistration ? row.readRequired('termMonths', parseTermMonths) : null,
  };
}
