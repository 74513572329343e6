import { z } from 'zod';
import { placeTypes } from '../../../domain/places/place';
import {
  DEFAULT_RADIUS_KM,
  placeSortOrders,
  radiusChoicesKm,
  stockedWithinChoicesDays,
} from '../../../domain/places/placeQuery';

export const mapChoicesSchema = z.object({
  layers: z.array(z.enum(placeTypes)),
  radiusKm: z.literal(radiusChoicesKm),
  species: z.array(z.string()),
  stockedWithinDays: z.literal(stockedWithinChoicesDays).nullable(),
  amenity: z.string().nullable(),
  sortOrder: z.enum(placeSortOrders),
  view: z.enum(['map', 'list']),
});

/** What the user last chose on the Map tab. */
export type MapChoices = z.infer<typeof mapChoicesSchema>;

export const clearedFilters = {
  species: [],
  stockedWithinDays: null,
  amenity: null,
} satisfies Partial<MapChoices>;

export const defaultMapChoices: MapChoices = {
  ...clearedFilters,
  layers: ['stocked_water'],
  radiusKm: DEFAULT_RADIUS_KM,
  sortOrder: 'nearest',
  view: 'map',
};
