import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { Path } from '../../domain/geo/geometry';
import type { TileLayerName } from '../tileFormat';
import { createLabels } from './createLabels';
import { findSharedBorders } from './findSharedBorders';
import { createDisc, cutCorners, getAreaSquareMeters, getZoomForSpan } from './planarGeometry';
import type { LayerFeature, Layers } from './readLayers';

/** A feature with a `minZoom` property is left out of the tiles for lower zooms. */
export type TileLayers = Record<TileLayerName, Feature[]>;

const SQUARE_METERS_PER_ACRE = 4046.86;
const MIN_AREA_SPAN_PIXELS = 1.75;
const STREAM_MIN_ZOOM = 9;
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

function createLine(parts: Path[], properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'MultiLineString', coordinates: parts.map(smoothPath) }, properties);
}

/** A layer that names none of its streams holds main rivers only. */
function createRivers(rivers: Layers['rivers']): Feature[] {
  const isNamedRiver = (name?: string | null) => /\briver$/i.test(name ?? '');
  const hasStreams = rivers.some(({ name }) => name && !isNamedRiver(name));
  return rivers.map(({ name, parts }) =>
    hasStreams && !isNamedRiver(name)
      ? createLine(parts, { kind: 'stream', minZoom: STREAM_MIN_ZOOM })
      : createLine(parts, { kind: 'river' }),
  );
}

/** Turns the source layers into the layers that the page paints. */
export function createTileLayers(layers: Layers): TileLayers {
  const pondDiscs = layers.ponds.map(({ name, acres, parts }) => ({
    name,
    parts: parts.map(center => [createDisc(center, (acres || 1) * SQUARE_METERS_PER_ACRE)]),
  }));
  const labels = createLabels({ ...layers, lakes: [...layers.lakes, ...pondDiscs] });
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
    lakes: [...createAreas(pondDiscs), ...createAreas(layers.lakes, smoothPath)],
    sea: [createInverse(getRings(layers.land).map(smoothPath))],
    roads: layers.roads.map(road => {
      const kind = road.kind && road.kind in roadMinZooms ? road.kind : 'local';
      return createLine(road.parts, { kind, minZoom: roadMinZooms[kind] });
    }),
    labels: labels.map(({ position, ...properties }) =>
      createFeature({ type: 'Point', coordinates: position }, properties),
    ),
  };
}
