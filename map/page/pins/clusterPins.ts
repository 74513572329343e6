import Supercluster from 'supercluster';
import type { Position } from '../../../domain/geo/position';
import type { PlaceType } from '../../../domain/places/place';
import type { Freshness } from '../../../domain/places/placeQuery';
import type { MapPin } from '../../protocol';
import { DISPLAY_TILE_SIZE } from '../../tileFormat';

export interface PinCluster extends Position {
  members: MapPin[];
  /** Null when the members differ in type. */
  type: PlaceType | null;
  /** That of the most recently stocked member. */
  freshness: Freshness | null;
}

export type PinItem = MapPin | PinCluster;

function createCluster(items: PinItem[]): PinCluster {
  const members = items.flatMap(item => ('members' in item ? item.members : item));
  const type = items[0]?.type ?? null;
  const freshness = (['week', 'month'] as const).find(level =>
    items.some(item => item.freshness === level),
  );
  return {
    members,
    lat: members.reduce((sum, pin) => sum + pin.lat, 0) / members.length,
    lng: members.reduce((sum, pin) => sum + pin.lng, 0) / members.length,
    type: items.every(item => item.type === type) ? type : null,
    freshness: freshness ?? null,
  };
}

/**
 * Merges `items` until no two are within `radiusPixels` at `zoom`, which may be fractional.
 * Clustering the pins near the view on demand is much faster and smaller than an index of every pin
 * at every zoom.
 */
export function clusterPins(items: PinItem[], zoom: number, radiusPixels: number): PinItem[] {
  // The index has one level, whose single tile is as large as the world at `zoom`.
  const index = new Supercluster<PinItem, object>({
    maxZoom: 0,
    radius: radiusPixels,
    extent: DISPLAY_TILE_SIZE * 2 ** zoom,
  }).load(
    items.map(item => ({
      type: 'Feature',
      properties: item,
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );
  const mergedItems = index.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => {
    if (!('cluster' in properties)) return properties;
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return createCluster(leaves.map(leaf => leaf.properties));
  });
  // A new cluster stands at its centroid, which may be too close to another item.
  return mergedItems.length < items.length ? clusterPins(mergedItems, zoom, radiusPixels) : items;
}
