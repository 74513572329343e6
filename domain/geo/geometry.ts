import { z } from 'zod';

/** GeoJSON order: longitude, latitude. */
const vertexSchema = z.tuple([z.number(), z.number()]);
const pathSchema = z.array(vertexSchema);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: pathSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(pathSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(pathSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(pathSchema)) }),
]);

export type Geometry = z.infer<typeof geometrySchema>;
export type Path = z.infer<typeof pathSchema>;

/** Every line and ring of `geometry`. */
export function getPaths(geometry: Geometry): Path[] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return geometry.coordinates;
  }
}

/** The rings of each polygon in `geometry`; empty for lines. */
export function getPolygons(geometry: Geometry): Path[][] {
  switch (geometry.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    default:
      return [];
  }
}
