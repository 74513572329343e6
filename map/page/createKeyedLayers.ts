import type * as L from 'leaflet';
import { waitForFrameBudget } from './frameBudget';

const LAYERS_PER_BATCH = 8;

/**
 * Returns a function that shows one layer for each item, and reuses layers by `key`. It adds layers
 * in batches, and stops when a later call supersedes it.
 */
export function createKeyedLayers<Item extends { key: string }>(
  map: L.Map,
  createLayer: (item: Item) => L.Layer,
): (items: Item[]) => Promise<void> {
  const layers = new Map<string, L.Layer>();
  let latestItems: Item[] = [];

  return async items => {
    latestItems = items;
    const newItems = new Map(items.map(item => [item.key, item]));
    for (const [key, layer] of layers) {
      if (newItems.delete(key)) continue;
      layer.remove();
      layers.delete(key);
    }
    for (const [index, item] of [...newItems.values()].entries()) {
      if (index % LAYERS_PER_BATCH === 0) await waitForFrameBudget();
      if (latestItems !== items) return;
      layers.set(item.key, createLayer(item).addTo(map));
    }
  };
}
