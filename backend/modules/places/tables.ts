import type { Generated } from 'kysely';
import type { Place, Stocking } from '../../../domain/places/place';

export interface PlaceTables {
  places: Omit<Place, 'stockings'>;
  stockings: Omit<Stocking, 'id'> & { id: Generated<number> };
}
