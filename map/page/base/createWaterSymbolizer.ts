import type { PaintSymbolizer } from 'protomaps-leaflet';
import { palette } from '../palette';

const MIN_BANDED_WIDTH_PIXELS = 24;

function strokePath(context: CanvasRenderingContext2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

/** Water with a crisp shoreline. From `bandMinZoom` on, it lightens in two bands toward the shore. */
export function createWaterSymbolizer(bandMinZoom: number): PaintSymbolizer {
  return {
    draw(context, rings, zoom, { bbox }) {
      context.beginPath();
      for (const ring of rings) {
        ring.forEach(({ x, y }, index) => (index ? context.lineTo(x, y) : context.moveTo(x, y)));
      }
      context.fillStyle = palette.water;
      context.fill();
      if (zoom >= bandMinZoom && bbox.maxX - bbox.minX > MIN_BANDED_WIDTH_PIXELS) {
        const bandWidth = (zoom - 7) * 2;
        context.save();
        context.clip();
        strokePath(context, palette.shallows, 2 * bandWidth);
        strokePath(context, palette.shoal, bandWidth);
        context.restore();
      }
      strokePath(context, palette.shoreline, zoom >= 9 ? 1 : 0.6);
    },
  };
}
