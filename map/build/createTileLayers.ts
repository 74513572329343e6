import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { Path } from '../../domain/geo/geometry';
import type { TileLayerName } from '../tileFormat';
import { createLabels } from './createLabels';
import { findSharedBorders } from './findSharedBorders';
import {
  cutCorners,
  getAreaSquareMeters,
  getDiscRadiusMeters,
  getLengthMeters,
  getZoomForSpan,
} from './planarGeometry';
import type { LayerFeature, Layers } from './readLayers';

/** A feature with a `minZoom` property is left out of the tiles for lower zooms. */
export type TileLayers = Record<TileLayerName, Feature[]>;

const MIN_AREA_SPAN_PIXELS = 2.5;
const MIN_POND_RADIUS_PIXELS = 2.25;
const MAIN_RIVER_MIN_METERS = 80_000;
const MINOR_RIVER_MIN_ZOOM = 8;
const STREAM_MIN_ZOOM = 10;
const WORLD_RING: Path = [
  [-179, -80],
  [179, -80],
  [179, 80],
  [-179, 80],
  [-179, -80],
];
const roadMinZooms: Record<string, number> = { interstate: 0, us: 0, state: 8, local: 9, ferry: 9 };

function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

/** Source lines are generalized, and would look angular at the highest zooms. */
function smoothPath(path: Path): Path {
  return cutCorners(cutCorners(path, 160), 80);
}

/** A polygon that covers everything but `rings`. */
function createInverse(rings: Path[]): Feature {
  return createFeature({ type: 'Polygon', coordinates: [WORLD_RING, ...rings] });
}

function getRings(features: LayerFeature<Path[]>[]): Path[] {
  return features.flatMap(({ parts }) => parts.flat());
}

function createAreas(features: LayerFeature<Path[]>[], transformRing = (ring: Path) => ring) {
  return features
    .flatMap(({ parts }) => parts)
    .map(rings => {
      const spanMeters = Math.sqrt(getAreaSquareMeters(rings));
      const minZoom = getZoomForSpan(spanMeters, MIN_AREA_SPAN_PIXELS, rings[0]?.[0]?.[1] ?? 0);
      return createFeature({ type: 'Polygon', coordinates: rings.map(transformRing) }, { minZoom });
    });
}

/** A pond is a disc of its true area, whose radius is one pixel at `unitRadiusZoom`. */
function createPonds(ponds: Layers['ponds']): Feature[] {
  return ponds.flatMap(({ acres, parts }) =>
    parts.map(coordinates => {
      const unitRadiusZoom = getZoomForSpan(getDiscRadiusMeters(acres || 1), 1, coordinates[1]);
      const minZoom = unitRadiusZoom + Math.log2(MIN_POND_RADIUS_PIXELS);
      return createFeature({ type: 'Point', coordinates }, { unitRadiusZoom, minZoom });
    }),
  );
}

function createLine(parts: Path[], properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'MultiLineString', coordinates: parts.map(smoothPath) }, properties);
}

/** The layers give no size of a watercourse, so its name and that name's total length stand in. */
function createRivers(rivers: Layers['rivers']): Feature[] {
  const isNamedRiver = (name?: string | null) => /\briver$/i.test(name ?? '');
  const hasStreams = rivers.some(({ name }) => name && !isNamedRiver(name));
  const lengthsByName = new Map<unknown, number>();
  for (const { name, parts } of rivers) {
    const length = parts.reduce((sum, path) => sum + getLengthMeters(path), 0);
    lengthsByName.set(name, (lengthsByName.get(name) ?? 0) + length);
  }
  return rivers.map(({ name, parts }) => {
    const isLong = (lengthsByName.get(name) ?? 0) >= MAIN_RIVER_MIN_METERS;
    if (!hasStreams || (isNamedRiver(name) && isLong)) return createLine(parts, { kind: 'river' });
    const minZoom = isNamedRiver(name) ? MINOR_RIVER_MIN_ZOOM : STREAM_MIN_ZOOM;
    return createLine(parts, { kind: 'stream', minZoom });
  });
}

/** Turns the source layers into the layers that the page paints. */
export function createTileLayers(layers: Layers): TileLayers {
  return {
    settlements: layers.towns.map(({ parts, population }) =>
      createFeature({ type: 'MultiPoint', coordinates: parts }, { population: population ?? 0 }),
    ),
    publicLand: createAreas(layers['public-land']),
    wetlands: createAreas(layers.wetlands, smoothPath),
    countyLines: findSharedBorders(getRings(layers.counties)).map(coordinates =>
      createFeature({ type: 'LineString', coordinates }),
    ),
    outside: [createInverse(getRings(layers.boundary))],
    rivers: createRivers(layers.rivers),
    ponds: createPonds(layers.ponds),
    lakes: createAreas(layers.lakes, smoothPath),
    sea: [createInverse(getRings(layers.land).map(smoothPath))],
    roads: layers.roads.map(road => {
      const kind = road.kind && road.kind in roadMinZooms ? road.kind : 'local';
      return createLine(road.parts, { kind, minZoom: roadMinZooms[kind] });
    }),
    labels: createLabels(layers).map(({ position, ...properties }) =>
      createFeature({ type: 'Point', coordinates: position }, properties),
    ),
  };
}
