import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, parse } from 'node:path';
import { z } from 'zod';
import type { Path } from '../../domain/geo/geometry';
import { resolveProjectPath } from './resolveProjectPath';

/** A fault in the layer directory or in one of its files. The message is fit to print. */
export class LayerError extends Error {}

const DEGREES_MESSAGE = 'coordinates must be WGS84 longitude and latitude';
const vertexSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90, DEGREES_MESSAGE)
  .transform(([lng, lat]): Path[number] => [lng, lat]);

const textSchema = z.union([z.string(), z.number().transform(String)]).nullish();
const propertiesSchema = z.object({
  name: textSchema,
  kind: textSchema,
  ref: textSchema,
  population: z.number().nonnegative().nullish(),
  acres: z.number().nonnegative().nullish(),
  minZoom: z.number().nullish(),
});

/** A feature with its single or multiple geometry as a list of parts. */
export type LayerFeature<Part> = z.infer<typeof propertiesSchema> & { parts: Part[] };

function createLayerSchema<Part>(type: string, partSchema: z.ZodType<Part>) {
  const toMultiPart = (geometry: { type: string; coordinates: unknown }) =>
    geometry.type === type ? [geometry.coordinates] : geometry.coordinates;
  const partsSchema = z
    .object({ type: z.enum([type, `Multi${type}`]), coordinates: z.unknown() })
    .transform(toMultiPart)
    .pipe(z.array(partSchema));
  const featureSchema = z
    .object({ geometry: partsSchema.nullable(), properties: propertiesSchema.nullish() })
    .transform((feature): LayerFeature<Part> => ({
      ...feature.properties,
      parts: feature.geometry ?? [],
    }));
  return z.object({ features: z.array(featureSchema) }).transform(layer => layer.features);
}

const pointLayerSchema = createLayerSchema('Point', vertexSchema);
const lineLayerSchema = createLayerSchema('LineString', z.array(vertexSchema).min(2));
const polygonLayerSchema = createLayerSchema(
  'Polygon',
  z.array(z.array(vertexSchema).min(4)).min(1),
);

const layerSchemas = {
  boundary: polygonLayerSchema.refine(
    features => features.some(({ parts }) => parts.length > 0),
    'the boundary needs at least one polygon',
  ),
  counties: polygonLayerSchema,
  lakes: polygonLayerSchema,
  land: polygonLayerSchema,
  landmarks: pointLayerSchema,
  ponds: pointLayerSchema,
  'public-land': polygonLayerSchema,
  rivers: lineLayerSchema,
  roads: lineLayerSchema,
  summits: pointLayerSchema,
  towns: pointLayerSchema,
  wetlands: polygonLayerSchema,
};

type LayerName = keyof typeof layerSchemas;
export type Layers = { [Name in LayerName]: z.infer<(typeof layerSchemas)[Name]> };
export type LayerFiles = Partial<Record<LayerName, string>>;

const layerNames = Object.keys(layerSchemas) as LayerName[];

function listLayerFiles(directory: string): LayerFiles {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new LayerError(`REGION_LAYERS: ${directory} is not a directory.`);
  }
  const files: LayerFiles = {};
  for (const fileName of readdirSync(directory).filter(name =>
    /^[^.].*\.(geo)?json$/i.test(name),
  )) {
    const path = join(directory, fileName);
    const name = layerNames.find(layerName => layerName === parse(fileName).name.toLowerCase());
    if (!name) throw new LayerError(`${path} names no layer. Layers: ${layerNames.join(', ')}.`);
    if (files[name]) throw new LayerError(`${files[name]} and ${path} name the same layer.`);
    files[name] = path;
  }
  if (Object.keys(files).length === 0) {
    throw new LayerError(`REGION_LAYERS: ${directory} has no .geojson or .json file.`);
  }
  return files;
}

/** The region's layer files, replaced or added to by those in `layerDirectory`. */
export function findLayerFiles(layerDirectory?: string): LayerFiles {
  const baseFiles = listLayerFiles(resolveProjectPath('region/layers'));
  return layerDirectory ? { ...baseFiles, ...listLayerFiles(layerDirectory) } : baseFiles;
}

function readJson(path: string): unknown {
  try {
    // TextDecoder drops a byte order mark.
    return JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new LayerError(`${path} is not readable JSON: ${(error as Error).message}`);
  }
}

/** A layer without a file is empty. */
export function readLayer<Name extends LayerName>(files: LayerFiles, name: Name): Layers[Name] {
  const path = files[name];
  if (!path) return [];
  const result = layerSchemas[name].safeParse(readJson(path));
  if (result.success) return result.data as Layers[Name];
  const [issue] = result.error.issues;
  const location = issue?.path.slice(0, 4).join('.') || 'the top level';
  throw new LayerError(`${path} is not a valid ${name} layer: at ${location}, ${issue?.message}.`);
}

export function readLayers(files: LayerFiles): Layers {
  return Object.fromEntries(layerNames.map(name => [name, readLayer(files, name)])) as Layers;
}
