import { addDays } from '../dates/calendarDate';
import { getCompassDirection } from '../geo/compassDirection';
import { getDistanceKm } from '../geo/distance';
import { findNearestPoint } from '../geo/nearestPoint';
import type { Position } from '../geo/position';
import type { Place, PlaceType, Stocking } from './place';
import type { Freshness, PlaceFilters, PlaceMatch, Viewpoint } from './placeQuery';

const WEEK_DAYS = 7;
const MONTH_DAYS = 30;

/** The nearest point of the place's geometry, or its pin when it has none. */
export function findNearestPlacePoint(origin: Position, place: Place): Position {
  return place.geometry ? findNearestPoint(origin, place.geometry) : place;
}

/** The rules for a single place. Date limits are computed once, as strings, for all places. */
export function createPlaceMatcher(
  query: Viewpoint & PlaceFilters,
  specialLawPlaceIds: ReadonlySet<string>,
) {
  const { origin, today, layers, species = [], stockedWithinDays, amenity } = query;
  const weekStart = addDays(today, -WEEK_DAYS);
  const monthStart = addDays(today, -MONTH_DAYS);
  const earliestDate = stockedWithinDays ? addDays(today, -stockedWithinDays) : '';
  const hasStockingFilter = query.requiresStocking || species.length > 0 || earliestDate !== '';
  const amenityKey = amenity?.toLowerCase();

  const hasHappened = (stocking: Stocking) => stocking.date <= today;
  const passesFilters = (stocking: Stocking) =>
    hasHappened(stocking) &&
    stocking.date >= earliestDate &&
    (species.length === 0 || species.includes(stocking.species));

  function isOnLayer(place: Place, layer: PlaceType): boolean {
    switch (layer) {
      case 'stocked_water':
        return (place.type === layer && !hasStockingFilter) || place.stockings.some(passesFilters);
      case 'special_law_water':
        return (
          place.type === layer ||
          (place.type === 'stocked_water' && specialLawPlaceIds.has(place.id))
        );
      default:
        return place.type === layer;
    }
  }

  /** The chosen layer that shows `place`, or undefined when the filters exclude it. */
  function findLayer(place: Place): PlaceType | undefined {
    if (amenityKey && !place.amenities.some(name => name.toLowerCase() === amenityKey)) return;
    if (layers.includes(place.type) && isOnLayer(place, place.type)) return place.type;
    return layers.find(layer => isOnLayer(place, layer));
  }

  function getFreshness({ date }: Stocking): Freshness {
    if (date >= weekStart) return 'week';
    return date >= monthStart ? 'month' : 'older';
  }

  function labelPlace(place: Place, layer: PlaceType): PlaceMatch {
    const point = origin && findNearestPlacePoint(origin, place);
    const distanceKm = point && getDistanceKm(origin, point);
    const stocking =
      (hasStockingFilter && place.stockings.find(passesFilters)) ||
      place.stockings.find(hasHappened) ||
      null;
    return {
      place,
      layer,
      distanceKm,
      direction: point && distanceKm ? getCompassDirection(origin, point) : null,
      stocking,
      freshness: stocking && getFreshness(stocking),
      hasSpecialLaw: place.type === 'special_law_water' || specialLawPlaceIds.has(place.id),
    };
  }

  return { findLayer, labelPlace };
}
