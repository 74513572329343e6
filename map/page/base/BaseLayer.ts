import Point from '@mapbox/point-geometry';
import * as L from 'leaflet';
import { paint } from 'protomaps-leaflet';
import { DISPLAY_TILE_SIZE } from '../../tileFormat';
import { exhaustFrameBudget, waitForFrameBudget } from '../frameBudget';
import { paintRules } from './paintRules';
import { paintWoodland } from './paintWoodland';
import { tileView } from './tileView';

/** Features this far outside a tile, in data tile pixels, can still paint into it. */
const PAINT_MARGIN_PIXELS = 16;

async function paintTile(
  canvas: HTMLCanvasElement,
  coordinates: L.Coords,
  pixelRatio: number,
): Promise<void> {
  const tile = await tileView.getDisplayTile(coordinates);
  await waitForFrameBudget();
  if (!canvas.isConnected) return;

  canvas.width = canvas.height = Math.round(DISPLAY_TILE_SIZE * pixelRatio);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) return;
  context.scale(canvas.width / DISPLAY_TILE_SIZE, canvas.width / DISPLAY_TILE_SIZE);
  context.lineJoin = 'bevel';

  const origin = new Point(coordinates.x, coordinates.y).mult(DISPLAY_TILE_SIZE);
  const margin = PAINT_MARGIN_PIXELS * tile.scale;
  const bounds = {
    minX: origin.x - margin,
    minY: origin.y - margin,
    maxX: origin.x + DISPLAY_TILE_SIZE + margin,
    maxY: origin.y + DISPLAY_TILE_SIZE + margin,
  };
  paintWoodland(context, tile, origin);
  paint(context, coordinates.z, new Map([['', [tile]]]), null, paintRules, bounds, origin, false);
  // Rasterizing the tile happens later in the frame, and costs several times as much.
  exhaustFrameBudget();
}

/**
 * Paints the packaged tiles. Unlike protomaps-leaflet's own layer, it spreads painting over frames,
 * and leaves labels to a layer that knows where the pins are.
 */
export class BaseLayer extends L.GridLayer {
  constructor() {
    super({ updateWhenIdle: false, updateWhenZooming: false, keepBuffer: 1 });
    // iOS frees a canvas's memory only when its size is zero.
    this.on('tileunload', ({ tile }) => (tile.width = tile.height = 0));
  }

  protected override createTile(coordinates: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    // Leaflet stretches tiles at a fractional zoom, which would blur them on a low-density screen.
    const pixelRatio = Math.max(
      devicePixelRatio,
      Math.min(Math.SQRT2, 2 ** (this._map.getZoom() - coordinates.z)),
    );
    // Leaflet looks a finished tile up by coordinates, so a removed tile must not report.
    void paintTile(canvas, coordinates, pixelRatio).finally(
      () => canvas.isConnected && done(undefined, canvas),
    );
    return canvas;
  }
}
