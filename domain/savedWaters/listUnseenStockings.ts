import type { PlaceIndex } from '../places/createPlaceIndex';
import type { Place, Stocking } from '../places/place';
import { findUnseenStocking, type SavedWater } from './savedWater';

export interface UnseenStocking {
  place: Place;
  stocking: Stocking;
}

/** At most one for each of `waters`, newest first. */
export function listUnseenStockings(waters: SavedWater[], index: PlaceIndex): UnseenStocking[] {
  return waters
    .flatMap(water => {
      const place = index.getPlace(water.placeId);
      const stocking = place && findUnseenStocking(water, place);
      return stocking ? [{ place, stocking }] : [];
    })
    .sort((first, second) => Date.parse(second.stocking.date) - Date.parse(first.stocking.date));
}
