import type { Boundary } from '../domain/geo/boundary';
import type { Geometry } from '../domain/geo/geometry';
import boundaryLayer from './layers/boundary.json' with { type: 'json' };

interface BoundaryFeature {
  geometry: Geometry;
  properties: { toleranceMeters: number };
}

const [{ geometry, properties }] = boundaryLayer.features as unknown as [BoundaryFeature];

export const stateBoundary: Boundary = { geometry, toleranceMeters: properties.toleranceMeters };
