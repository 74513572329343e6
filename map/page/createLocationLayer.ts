import * as L from 'leaflet';
import type { MapRing, MapState, UserFix } from '../protocol';
import type { Box } from './box';
import { createKeyedLayers } from './createKeyedLayers';
import { palette } from './palette';

const DOT_SIZE_PIXELS = 20;
const DOT_Z_INDEX_OFFSET = 5000;

function createRing({ center, radiusKm }: MapRing): L.Layer {
  const style = { radius: radiusKm * 1000, color: palette.ring, fill: false, interactive: false };
  return L.layerGroup([
    L.circle(center, { ...style, weight: 9, opacity: 0.1 }),
    L.circle(center, { ...style, weight: 1.5, opacity: 0.55 }),
    L.circleMarker(center, { ...style, radius: 4, weight: 2 }),
  ]);
}

function createUserDot(fix: UserFix): L.Layer {
  return L.layerGroup([
    L.circle(fix, {
      radius: fix.accuracyMeters,
      className: 'user-accuracy',
      weight: 1,
      opacity: 0.4,
      fillOpacity: 0.12,
      interactive: false,
    }),
    L.marker(fix, {
      icon: L.divIcon({ className: 'user-dot', iconSize: [DOT_SIZE_PIXELS, DOT_SIZE_PIXELS] }),
      zIndexOffset: DOT_Z_INDEX_OFFSET,
      interactive: false,
      keyboard: false,
    }),
  ]);
}

function toKeyedItems<Value extends object>(value: Value | null) {
  return value ? [{ ...value, key: JSON.stringify(value) }] : [];
}

/** The radius ring, and the user's dot with its accuracy circle. */
export function createLocationLayer(map: L.Map) {
  const showRings = createKeyedLayers<MapRing & { key: string }>(map, createRing);
  const showUserDots = createKeyedLayers<UserFix & { key: string }>(map, createUserDot);
  return {
    async draw({ ring, userFix }: MapState): Promise<void> {
      await Promise.all([showRings(toKeyedItems(ring)), showUserDots(toKeyedItems(userFix))]);
    },

    /** The areas that labels must avoid. */
    getObstacles: ({ userFix }: MapState): Box[] =>
      userFix ? [{ ...map.project(userFix), width: DOT_SIZE_PIXELS, height: DOT_SIZE_PIXELS }] : [],
  };
}
