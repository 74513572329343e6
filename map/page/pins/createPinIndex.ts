import Supercluster from 'supercluster';
import type { Position } from '../../../domain/geo/position';
import type { PlaceType } from '../../../domain/places/place';
import type { BoundingBox } from '../../../domain/geo/boundingBox';
import type { Freshness } from '../../../domain/places/placeQuery';
import type { MapPin } from '../../protocol';
import { MAX_ZOOM, MIN_ZOOM } from '../../tileFormat';

export const PIN_TARGET_PIXELS = 44;

type ClusterSummary = {
  /** Null when the cluster mixes types. */
  type: PlaceType | null;
  /** That of the most recently stocked water. */
  freshness: Freshness | null;
};

export interface PinCluster extends ClusterSummary, Position {
  clusterId: number;
  count: number;
}

export type PinIndex = ReturnType<typeof createPinIndex>;

export function createPinIndex(pins: MapPin[]) {
  const index = new Supercluster<MapPin, ClusterSummary>({
    minZoom: MIN_ZOOM - 1,
    maxZoom: MAX_ZOOM,
    radius: PIN_TARGET_PIXELS,
    extent: 256,
    map: ({ type, freshness }) => ({ type, freshness }),
    reduce(summary, { type, freshness }) {
      if (summary.type !== type) summary.type = null;
      if (freshness === 'week' || (freshness === 'month' && summary.freshness !== 'week')) {
        summary.freshness = freshness;
      }
    },
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return {
    pins,

    findItems({ south, west, north, east }: BoundingBox, zoom: number): (MapPin | PinCluster)[] {
      return index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
        if (!('cluster' in properties)) return properties;
        const { cluster_id: clusterId, point_count: count, type, freshness } = properties;
        const [lng, lat] = geometry.coordinates as [number, number];
        return { clusterId, count, type, freshness, lat, lng };
      });
    },

    getMembers: ({ clusterId }: PinCluster) =>
      index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties),

    getExpansionZoom: ({ clusterId }: PinCluster) => index.getClusterExpansionZoom(clusterId),
  };
}
