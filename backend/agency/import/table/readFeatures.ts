import { z } from 'zod';
import { AgencyError } from '../../AgencyError';
import { toCellText, type Sheet } from './Sheet';

const MAX_PROPERTY_COUNT = 500;

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const featuresSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.transform(feature => [feature]),
]);

/** A sheet whose header is the features' property names. */
export function readFeatures(geoJson: unknown): Sheet {
  const features = featuresSchema.parse(geoJson);
  const headers = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  if (headers.length > MAX_PROPERTY_COUNT) {
    throw new AgencyError(`The features are over the limit of ${MAX_PROPERTY_COUNT} properties.`);
  }
  const records = features.map(({ properties, geometry }, index) => ({
    number: index + 1,
    cells: headers.map(header => toCellText(properties?.[header])),
    geometry,
  }));
  return { name: '', recordNoun: 'Feature', records: [{ number: 0, cells: headers }, ...records] };
}
