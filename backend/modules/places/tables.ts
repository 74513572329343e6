import type { Generated } from 'kysely';
import type { Place, PlaceType, Stocking } from '../../../domain/places/place';

/** What the agency's files have said about a place. Imports match on it; the API never sends it. */
export interface PlaceSource {
  /** Not unique: the reaches of one river share a code. */
  codes: string[];
  /** Every town that a file has given for the place. */
  towns: string[];
  /** The type of the places file that lists it; null when only stocking reports name it. */
  listedType: PlaceType | null;
}

export interface PlaceTables {
  places: Omit<Place, 'stockings'>;
  placeSources: PlaceSource & { placeId: string };
  stockings: Omit<Stocking, 'id'> & { id: Generated<number> };
}
