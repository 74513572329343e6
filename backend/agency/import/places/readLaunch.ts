import { knownAmenities } from '../../../../domain/places/place';
import type { Columns } from '../table/columns';
import type { Row } from '../table/Row';
import { createChoiceParser, parseProperName, parseWaterName } from '../values/parseText';

export const launchColumns = {
  launchType: { headers: ['Launch Type', 'Access Type'], fallbackHeaders: ['Type'] },
  toilets: { headers: ['Toilets', 'Restrooms'] },
  floats: { headers: ['Floats'] },
} satisfies Columns<string>;

const launchTypes = {
  trailer: { nameSuffix: 'Boat Launch', amenity: knownAmenities.trailerRamp },
  'carry-in': { nameSuffix: 'Carry-in', amenity: knownAmenities.carryIn },
  landing: { nameSuffix: 'Landing', amenity: 'Boat landing' },
  other: { nameSuffix: 'Access', amenity: null },
};

const facilityLabels = { floats: 'Boarding floats', toilets: 'Toilets' };

const parseLaunchType = createChoiceParser<keyof typeof launchTypes>({
  trailer: ['TR', 'trailer ramp', 'trailerable', 'ramp', 'boat ramp'],
  'carry-in': ['CI', 'hand carry'],
  landing: ['LF', 'landing facility'],
  other: ['unknown', 'water access'],
});

const parseAvailability = createChoiceParser({
  yes: ['y', 'true', '1'],
  no: ['n', 'false', '0', 'none'],
  seasonal: [],
});

type LaunchRow = Row<keyof typeof launchColumns | 'name' | 'water'>;

function readFacility(row: LaunchRow, field: keyof typeof facilityLabels): string | null {
  const label = facilityLabels[field];
  const availability = row.readOptional(field, parseAvailability) ?? 'no';
  return { yes: label, seasonal: `${label} (seasonal)`, no: null }[availability];
}

/** A launch without a name is named for its water, as in "Long Pond Boat Launch". */
export function readLaunch(row: LaunchRow): { name: string; amenities: string[] } {
  const { nameSuffix, amenity } =
    launchTypes[row.readOptional('launchType', parseLaunchType) ?? 'other'];
  const waterName = row.readOptional('water', parseWaterName);
  const name =
    row.readOptional('name', parseProperName) ?? (waterName && `${waterName} ${nameSuffix}`);
  if (!name) throw row.createError('a launch needs its name or its water', 'name', 'water');

  const amenities = [amenity, readFacility(row, 'floats'), readFacility(row, 'toilets')];
  return { name, amenities: amenities.filter(label => label !== null) };
}

/** The launch column that produces `amenity`, if any does. */
export function findLaunchField(amenity: string): keyof typeof launchColumns | undefined {
  if (Object.values(launchTypes).some(type => type.amenity === amenity)) return 'launchType';
  return (['floats', 'toilets'] as const).find(field => amenity.startsWith(facilityLabels[field]));
}
