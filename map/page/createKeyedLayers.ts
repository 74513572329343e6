import type * as L from 'leaflet';

/** Returns a function that shows one layer for each item, and reuses layers by `key`. */
export function createKeyedLayers<Item extends { key: string }>(
  map: L.Map,
  createLayer: (item: Item) => L.Layer,
): (items: Item[]) => void {
  const layers = new Map<string, L.Layer>();
  return items => {
    const keys = new Set(items.map(item => item.key));
    for (const [key, layer] of layers) {
      if (keys.has(key)) continue;
      layer.remove();
      layers.delete(key);
    }
    for (const item of items) {
      if (!layers.has(item.key)) layers.set(item.key, createLayer(item).addTo(map));
    }
  };
}
