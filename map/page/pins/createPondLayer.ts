import Point from '@mapbox/point-geometry';
import * as L from 'leaflet';
import {
  pointInPolygon,
  pointMinDistToLines,
  pointMinDistToPoints,
  type Feature,
} from 'protomaps-leaflet';
import type { MapPin } from '../../protocol';
import type { VisibleTile } from '../base/tileView';
import { createKeyedLayers } from '../createKeyedLayers';
import { palette } from '../palette';
import type { PinItem } from './clusterPins';
import type { PinSymbol } from './createPinLayer';

/** At lower zooms a disc that showed around its pin would be as large as a great lake. */
const DISC_MIN_ZOOM = 10.5;
const MIN_DISC_RADIUS_PIXELS = 22;
const DISC_GROWTH_PIXELS_PER_ZOOM = 4;
/** A pin this close to a shoreline reads as belonging to it. */
const SHORE_TOLERANCE_PIXELS = 16;
const FLOWING_WATER_PATTERN =
  /\b(river|stream|brook|creek|branch|outlet|inlet)\b(?!.*\b(pond|lake)\b)/i;

function isPondPin(item: PinItem): item is MapPin {
  const isWater = item.type === 'stocked_water' || item.type === 'special_law_water';
  return isWater && 'name' in item && !item.geometry && !FLOWING_WATER_PATTERN.test(item.name);
}

function isNearWater(point: Point, { bbox, geom }: Feature, tolerance: number): boolean {
  const { minX, minY, maxX, maxY } = bbox;
  const boxDistance = Math.max(minX - point.x, point.x - maxX, minY - point.y, point.y - maxY);
  if (boxDistance > tolerance) return false;
  return pointInPolygon(point, geom) || pointMinDistToLines(point, geom) < tolerance;
}

function hasShoreline({ x, y }: L.Point, tiles: VisibleTile[]): boolean {
  return tiles.some(({ data, origin, scale }) => {
    const point = new Point(x, y).sub(origin).div(scale);
    const tolerance = SHORE_TOLERANCE_PIXELS / scale;
    const waters = [...(data.get('lakes') ?? []), ...(data.get('sea') ?? [])];
    return (
      waters.some(water => isNearWater(point, water, tolerance)) ||
      data.get('ponds')?.some(pond => pointMinDistToPoints(point, pond.geom) < tolerance)
    );
  });
}

/** A disc of water under each pond pin that the layers give no shoreline. */
export function createPondLayer(map: L.Map) {
  const showDiscs = createKeyedLayers<{ key: string; pin: MapPin; radius: number }>(
    map,
    ({ pin, radius }) =>
      L.circleMarker(pin, {
        radius,
        className: 'pond-disc',
        color: palette.shoreline,
        weight: 1,
        fillColor: palette.shallows,
        fillOpacity: 1,
        interactive: false,
      }).on('add', event => (event.target as L.Path).bringToBack()),
  );

  return {
    draw(symbols: PinSymbol[], tiles: VisibleTile[]): Promise<void> {
      const zoomExcess = map.getZoom() - DISC_MIN_ZOOM;
      if (zoomExcess < 0) return showDiscs([]);
      const radius = MIN_DISC_RADIUS_PIXELS + zoomExcess * DISC_GROWTH_PIXELS_PER_ZOOM;
      return showDiscs(
        symbols
          .map(({ item }) => item)
          .filter(isPondPin)
          .filter(pin => map.getBounds().contains(pin) && !hasShoreline(map.project(pin), tiles))
          .map(pin => ({ key: [pin.lat, pin.lng, radius].join(), pin, radius })),
      );
    },
  };
}
