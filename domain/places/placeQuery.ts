import type { CalendarDate } from '../dates/calendarDate';
import type { CompassDirection } from '../geo/compassDirection';
import type { Position } from '../geo/position';
import type { Place, PlaceType, Stocking } from './place';

export const radiusChoicesKm = [5, 10, 25, 50] as const;
export const DEFAULT_RADIUS_KM = 25;
export const stockedWithinChoicesDays = [7, 30, 90] as const;
export const placeSortOrders = ['nearest', 'recent'] as const;

/** Stocked at most 7 days ago, at most 30 days ago, or earlier. */
export type Freshness = 'week' | 'month' | 'older';

/** From where and on which day places are labeled. */
export interface Viewpoint {
  origin: Position | null;
  /** A stocking dated after this day has not happened, and is ignored. */
  today: CalendarDate;
}

export interface PlaceFilters {
  layers: readonly PlaceType[];
  /** Narrows the stocked layer. Empty for any species. */
  species?: readonly string[];
  /** Narrows the stocked layer; must hold for the same stocking as `species`. */
  stockedWithinDays?: number | null;
  /** Narrows the stocked layer to waters that have had a stocking. */
  requiresStocking?: boolean;
  amenity?: string | null;
}

export interface PlaceQuery extends Viewpoint, PlaceFilters {
  /** Inclusive. Without a radius, or a position to measure it from, the whole state matches. */
  radiusKm?: number;
  /** The center of the radius, where that is not `origin`. */
  center?: Position | null;
  sortOrder?: (typeof placeSortOrders)[number];
}

/** A place with the labels that its row and its pin show. */
export interface PlaceMatch {
  place: Place;
  /** The layer that shows the place: its own type wherever that layer admits it. */
  layer: PlaceType;
  /** To the nearest point of the place; zero inside it. Null without an origin. */
  distanceKm: number | null;
  /** Null without an origin, and at distance zero. */
  direction: CompassDirection | null;
  /** The latest stocking that passes the filters, or else the latest of all. */
  stocking: Stocking | null;
  freshness: Freshness | null;
  hasSpecialLaw: boolean;
}
