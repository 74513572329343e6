import type { DataContext } from '../../context';
import { AgencyError } from '../AgencyError';
import { formatCount } from '../formatCount';
import { describePlace } from '../import/places/PlaceRecord';

/** `db` must be a transaction. Resolves to a summary for the publication log. */
export async function removePlace({ db }: DataContext, placeId: string): Promise<string> {
  const place = await db
    .selectFrom('places')
    .select(['name', 'town'])
    .where('id', '=', placeId)
    .executeTakeFirst();
  if (!place)
    throw new AgencyError(`No place has the id "${placeId}". Find it with "list places NAME".`);

  // A section left with no place would read as statewide law.
  const exclusiveSectionIds = db
    .selectFrom('lawSectionPlaces')
    .select('lawSectionId')
    .groupBy('lawSectionId')
    .having(builder => builder.fn<boolean>('bool_and', [builder('placeId', '=', placeId)]));
  const sections = await db
    .deleteFrom('lawSections')
    .where('id', 'in', exclusiveSectionIds)
    .returning('id')
    .execute();
  const stockings = await db
    .deleteFrom('stockings')
    .where('placeId', '=', placeId)
    .returning('id')
    .execute();
  await db.deleteFrom('places').where('id', '=', placeId).execute();

  const counts = [
    formatCount(stockings.length, 'stocking'),
    formatCount(sections.length, 'law section'),
  ];
  return `removed ${describePlace(place)}, with ${counts.join(' and ')}`;
}
