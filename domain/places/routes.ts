import { z } from 'zod';
import type { Route } from '../contract/route';
import { placeSchema, placeTypes } from './place';

const MAX_RADIUS_KM = 1000;

/** Unlike `z.coerce.number`, rejects an empty parameter instead of reading it as 0. */
function createNumberParameter(isInRange: (value: number) => boolean, ruleCode: string) {
  return z
    .string(ruleCode)
    .refine(text => text.trim() !== '' && isInRange(Number(text)), ruleCode)
    .transform(Number)
    .optional();
}

const typesParameter = z
  .union([z.string(), z.array(z.string())])
  .transform(value => [value].flat().flatMap(list => list.split(',').map(name => name.trim())))
  .pipe(z.array(z.enum(placeTypes)).max(100))
  .optional();

const placesQuerySchema = z
  .strictObject({
    lat: createNumberParameter(lat => Math.abs(lat) <= 90, 'place_lat_invalid'),
    lng: createNumberParameter(lng => Math.abs(lng) <= 180, 'place_lng_invalid'),
    radius: createNumberParameter(
      radius => radius > 0 && radius <= MAX_RADIUS_KM,
      'place_radius_invalid',
    ).describe('Kilometers, inclusive; 25 by default'),
    types: typesParameter.describe(`Comma-separated layers: ${placeTypes.join(', ')}`),
    'types[]': typesParameter.describe('The same, as axios serializes an array'),
  })
  .superRefine((query, context) => {
    if ([query.lat, query.lng, query.radius].every(value => value === undefined)) return;
    for (const name of ['lat', 'lng'] as const) {
      if (query[name] !== undefined) continue;
      context.addIssue({ code: 'custom', path: [name], message: 'place_position_incomplete' });
    }
  })
  .transform(({ 'types[]': typesArray, types = typesArray, ...query }) => ({ ...query, types }));

export type PlacesRequestQuery = z.output<typeof placesQuerySchema>;

export const placeRoutes = {
  listPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'List the whole state with an ETag, or the places near a position, nearest first',
    access: 'public',
    query: placesQuerySchema,
    response: z.array(placeSchema),
  },
} as const satisfies Record<string, Route>;
