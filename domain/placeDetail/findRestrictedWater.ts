import type { CalendarDate } from '../dates/calendarDate';
import type { PlaceIndex } from '../places/createPlaceIndex';
import type { Place } from '../places/place';
import { nearbyGroups } from './placeProfiles';

/** A large lake without a shape has its pin this far from its shore. */
const MAX_WATER_DISTANCE_KM = 8;

/**
 * The water nearest to `place`, when `place` is a launch and that water has a special law.
 * The agency does not say which water a launch is on, so the nearest one stands for it.
 */
export function findRestrictedWater(
  place: Place,
  index: PlaceIndex,
  today: CalendarDate,
): Place | undefined {
  if (place.type !== 'water_access') return undefined;
  const { layers } = nearbyGroups.waters;
  const [nearest] = index.findPlaces({
    origin: place,
    today,
    layers,
    radiusKm: MAX_WATER_DISTANCE_KM,
  });
  return nearest?.hasSpecialLaw ? nearest.place : undefined;
}
