import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import vtpbf from 'vt-pbf';
import { RADIANS_PER_DEGREE } from '../../domain/geo/distance';
import type { BoundingBox } from '../../domain/geo/boundingBox';
import {
  DATA_TILE_SIZE,
  DATA_ZOOM_OFFSET,
  getTileKey,
  MAX_DATA_ZOOM,
  MAX_SETTLEMENT_RADIUS_PIXELS,
  MIN_ZOOM,
  TILE_CALLBACK,
  type TileCoordinates,
} from '../tileFormat';
import type { TileLayers } from './createTileLayers';

const EXTENT = 4096;
const UNITS_PER_PIXEL = EXTENT / DATA_TILE_SIZE;
const TOLERANCE_PIXELS = 0.45;
/** Enough to fill a tablet whose center is at the edge of the region. */
const MARGIN_TILE_COUNT = 2;
/** How far a layer's paint reaches beyond its geometry. */
const bufferPixels: Record<string, number> = {
  labels: 0,
  settlements: MAX_SETTLEMENT_RADIUS_PIXELS,
};
const DEFAULT_BUFFER_PIXELS = 20;

function getTileX(lng: number, z: number): number {
  return Math.floor((lng / 360 + 0.5) * 2 ** z);
}

function getTileY(lat: number, z: number): number {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return Math.floor((0.5 - mercatorY / (2 * Math.PI)) * 2 ** z);
}

function* listTiles({ south, west, north, east }: BoundingBox): Generator<TileCoordinates> {
  for (let z = MIN_ZOOM - DATA_ZOOM_OFFSET; z <= MAX_DATA_ZOOM; z++) {
    const maxX = getTileX(east, z) + MARGIN_TILE_COUNT;
    const maxY = getTileY(south, z) + MARGIN_TILE_COUNT;
    for (let x = getTileX(west, z) - MARGIN_TILE_COUNT; x <= maxX; x++) {
      for (let y = getTileY(north, z) - MARGIN_TILE_COUNT; y <= maxY; y++) yield { z, x, y };
    }
  }
}

/** Keeps the features that can show at data zoom `z`. Only labels need `minZoom` on the page. */
function selectFeatures(layerName: string, features: LegacyFeature[], z: number): LegacyFeature[] {
  // Leaflet scales a tile by up to half a zoom level.
  const maxDisplayZoom = z === MAX_DATA_ZOOM ? Infinity : z + DATA_ZOOM_OFFSET + 0.5;
  return features.flatMap(feature => {
    const { minZoom = 0, ...tags } = feature.tags ?? {};
    if (Number(minZoom) >= maxDisplayZoom) return [];
    return layerName === 'labels' ? feature : { ...feature, tags };
  });
}

/** The classic script of each tile in and around `bounds`, by tile key. */
export function createTileScripts(layers: TileLayers, bounds: BoundingBox): Map<string, string> {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      {
        extent: EXTENT,
        // geojson-vt does not simplify at `maxZoom`, and smoothed paths have vertices to spare.
        maxZoom: MAX_DATA_ZOOM + 1,
        tolerance: TOLERANCE_PIXELS * UNITS_PER_PIXEL,
        buffer: (bufferPixels[name] ?? DEFAULT_BUFFER_PIXELS) * UNITS_PER_PIXEL,
      },
    ),
  }));

  const scripts = new Map<string, string>();
  for (const { z, x, y } of listTiles(bounds)) {
    const tileLayers = indexes
      .map(({ name, index }) => {
        const features = selectFeatures(name, index.getTile(z, x, y)?.features ?? [], z);
        return [name, { features }] as const;
      })
      .filter(([, { features }]) => features.length > 0);
    // @types/vt-pbf declares a whole index per layer, but the library reads one tile per layer.
    const bytes = vtpbf.fromGeojsonVt(Object.fromEntries(tileLayers) as never, { version: 2 });
    const key = getTileKey({ z, x, y });
    scripts.set(key, `${TILE_CALLBACK}("${key}","${Buffer.from(bytes).toString('base64')}")`);
  }
  return scripts;
}
