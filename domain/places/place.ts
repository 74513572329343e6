import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { timestampSchema } from '../dates/timestamp';
import { geometrySchema } from '../geo/geometry';
import { positionSchema } from '../geo/position';

export const placeTypes = [
  'stocked_water',
  'special_law_water',
  'water_access',
  'wma',
  'baitfish_retailer',
  'tagging_station',
  'game_processor',
] as const;

export type PlaceType = (typeof placeTypes)[number];

/** Amenities that the app interprets; any other amenity is shown as the agency wrote it. */
export const knownAmenities = {
  trailerRamp: 'Trailer ramp',
  carryIn: 'Carry-in',
  hunting: 'Hunting',
  wildlifeViewing: 'Wildlife viewing',
} as const;

const stockingSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  species: z.string(),
  count: z.int(),
  sizeInches: z.number().nullable(),
  date: calendarDateSchema,
});

export type Stocking = z.infer<typeof stockingSchema>;

export const placeSchema = positionSchema.extend({
  id: z.string(),
  type: z.enum(placeTypes),
  name: z.string(),
  town: z.string().nullable(),
  county: z.string().nullable(),
  geometry: geometrySchema.nullable(),
  hours: z.string().nullable(),
  phone: z.string().nullable(),
  amenities: z.array(z.string()),
  updatedAt: timestampSchema,
  /** Newest first. */
  stockings: z.array(stockingSchema),
});

export type Place = z.infer<typeof placeSchema>;
