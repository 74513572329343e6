import type { DataContext } from '../../backend/context';
import { logPublication } from '../../backend/modules/publications/service';
import type { Stocking } from '../../domain/places/place';

export async function publishStocking(
  context: DataContext,
  stocking: Pick<Stocking, 'placeId' | 'date'> & Partial<Stocking>,
) {
  const values = { species: 'Brook trout', count: 500, sizeInches: 10, ...stocking };
  await context.db.insertInto('stockings').values(values).execute();
  await logPublication(context, { kind: 'stocking', source: 'test', summary: '1 added' });
}

export async function withdrawPlace(context: DataContext, id: string) {
  await context.db.deleteFrom('places').where('id', '=', id).execute();
  await logPublication(context, { kind: 'places', source: 'test', summary: '1 removed' });
}

export async function withdrawLawSection(context: DataContext, id: string) {
  await context.db.deleteFrom('lawSections').where('id', '=', id).execute();
  await logPublication(context, { kind: 'laws', source: 'test', summary: '1 removed' });
}
