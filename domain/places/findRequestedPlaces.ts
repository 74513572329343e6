import type { CalendarDate } from '../dates/calendarDate';
import type { PlaceIndex } from './createPlaceIndex';
import { placeTypes, type Place } from './place';
import { DEFAULT_RADIUS_KM } from './placeQuery';
import type { PlacesRequestQuery } from './routes';

/** Answers a `GET /places` query with the function that the phone's own lists use. */
export function findRequestedPlaces(
  index: PlaceIndex,
  { lat, lng, radius = DEFAULT_RADIUS_KM, types }: PlacesRequestQuery,
  today: CalendarDate,
): Place[] {
  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  return index
    .findPlaces({ origin, today, radiusKm: radius, layers: types ?? placeTypes })
    .map(match => match.place);
}
