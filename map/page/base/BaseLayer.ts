import Point from '@mapbox/point-geometry';
import * as L from 'leaflet';
import { paint } from 'protomaps-leaflet';
import { waitForFrameBudget } from '../waitForFrameBudget';
import { paintRules } from './paintRules';
import { paintWoodland } from './symbolizers';
import { tileView } from './tileView';

const TILE_SIZE = 256;
/** Features this far outside a tile, in data tile pixels, can still paint into it. */
const PAINT_MARGIN_PIXELS = 16;

async function paintTile(canvas: HTMLCanvasElement, coordinates: L.Coords): Promise<void> {
  const tile = await tileView.getDisplayTile(coordinates);
  await waitForFrameBudget();
  if (!canvas.isConnected) return;

  canvas.width = canvas.height = Math.round(TILE_SIZE * devicePixelRatio);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) return;
  context.scale(canvas.width / TILE_SIZE, canvas.width / TILE_SIZE);
  context.lineJoin = 'round';

  const origin = new Point(coordinates.x, coordinates.y).mult(TILE_SIZE);
  const margin = PAINT_MARGIN_PIXELS * tile.scale;
  const bounds = {
    minX: origin.x - margin,
    minY: origin.y - margin,
    maxX: origin.x + TILE_SIZE + margin,
    maxY: origin.y + TILE_SIZE + margin,
  };
  paintWoodland(context, tile, origin);
  paint(context, coordinates.z, new Map([['', [tile]]]), null, paintRules, bounds, origin, false);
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
    // Leaflet looks a finished tile up by coordinates, so a removed tile must not report.
    void paintTile(canvas, coordinates).finally(
      () => canvas.isConnected && done(undefined, canvas),
    );
    return canvas;
  }
}
