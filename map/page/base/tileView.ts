import type * as L from 'leaflet';
import { PmtilesSource, TileCache, toIndex, View, type PreparedTile } from 'protomaps-leaflet';
import {
  DATA_TILE_SIZE,
  DATA_ZOOM_OFFSET,
  getTileKey,
  MAX_DATA_ZOOM,
  TILE_CALLBACK,
} from '../../tileFormat';
import { exhaustFrameBudget, waitForFrameBudget } from '../frameBudget';

const receivedTiles = new Map<string, string>();
Object.assign(window, {
  [TILE_CALLBACK]: (key: string, base64: string) => receivedTiles.set(key, base64),
});

function decodeBase64(base64: string): ArrayBuffer {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes.buffer;
}

/** `fetch` fails on file://, but a classic script loads. Resolves on failure too. */
function runScript(url: string): Promise<void> {
  return new Promise(resolve => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = script.onerror = () => {
      script.remove();
      resolve();
    };
    document.head.append(script);
  });
}

async function loadTile(z: number, x: number, y: number) {
  const key = getTileKey({ z, x, y });
  await runScript(`tiles/${key}.js`);
  const base64 = receivedTiles.get(key);
  receivedTiles.delete(key);
  await waitForFrameBudget();
  // The caller decodes the tile after this function returns.
  exhaustFrameBudget();
  return base64 ? { data: decodeBase64(base64) } : undefined;
}

// PmtilesSource calls only `getZxy` on its archive.
const archive = { getZxy: loadTile } as PmtilesSource['p'];

export const tileView = new View(
  new TileCache(new PmtilesSource(archive, true), DATA_TILE_SIZE),
  MAX_DATA_ZOOM,
  DATA_ZOOM_OFFSET,
);

/** A vertex of `data` is at `origin + vertex * scale`, in map pixels at the current zoom. */
export type VisibleTile = Pick<PreparedTile, 'data' | 'origin' | 'scale'>;

/** A decoded tile is large, and quick to load again from the app's own files. */
function evictOtherTiles(tiles: PreparedTile[]): void {
  const { cache } = tileView.tileCache;
  const keptKeys = new Set(tiles.map(tile => toIndex(tile.dataTile)));
  for (const key of cache.keys()) if (!keptKeys.has(key)) cache.delete(key);
}

export async function loadVisibleTiles(map: L.Map): Promise<VisibleTile[]> {
  const tileZoom = Math.round(map.getZoom());
  const zoomScale = map.getZoomScale(map.getZoom(), tileZoom);
  const { x: minX, y: minY } = map.project(map.getBounds().getNorthWest(), tileZoom);
  const { x: maxX, y: maxY } = map.project(map.getBounds().getSouthEast(), tileZoom);
  const tiles = await tileView.getBbox(tileZoom, { minX, minY, maxX, maxY });
  evictOtherTiles(tiles);
  return tiles.map(({ data, origin, scale }) => ({
    data,
    origin: origin.mult(zoomScale),
    scale: scale * zoomScale,
  }));
}
