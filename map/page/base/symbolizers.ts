import type Point from '@mapbox/point-geometry';
import type { PaintSymbolizer, PreparedTile } from 'protomaps-leaflet';
import { palette } from '../palette';

const TILE_SIZE = 256;
/** Smaller glows read as blemishes. */
const MIN_GLOW_RADIUS_PIXELS = 16;
const TREE_MIN_ZOOM = 10;
const TREE_OUTLINE = 'l3 5h-1.600l2.600 4h-3.400v2h-1.200v-2h-3.400l2.600-4h-1.600z';
/** Irregular positions within a tile, so that the repetition is hard to see. */
const treePositions = [
  '22 18',
  '31 24',
  '150 40',
  '226 84',
  '84 96',
  '93 90',
  '170 150',
  '28 176',
  '112 214',
  '214 222',
  '223 216',
];
const treePath = new Path2D(treePositions.map(position => `M${position}${TREE_OUTLINE}`).join(''));

function paintGlow(
  context: CanvasRenderingContext2D,
  center: Point,
  radius: number,
  color: string,
) {
  const { x, y } = center;
  const distanceToTile = Math.max(-x, -y, x - TILE_SIZE, y - TILE_SIZE);
  if (radius < MIN_GLOW_RADIUS_PIXELS || distanceToTile > radius) return;
  const gradient = context.createRadialGradient(x, y, radius * 0.1, x, y, radius);
  gradient.addColorStop(0, color);
  gradient.addColorStop(1, `${color}00`);
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

/** The ground: woodland, which fades into a clearing around each town according to its population. */
export function paintWoodland(
  context: CanvasRenderingContext2D,
  tile: PreparedTile,
  origin: Point,
) {
  context.fillStyle = palette.woodland;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  if (tile.z >= TREE_MIN_ZOOM) {
    context.fillStyle = palette.treeSymbol;
    context.fill(treePath);
  }
  const zoomScale = 2 ** (tile.z - 11);
  const settlements = (tile.data.get('settlements') ?? []).flatMap(({ geom, props }) =>
    geom.flat().map(point => ({
      center: point.mult(tile.scale).add(tile.origin).sub(origin),
      size: Math.min(260, Math.sqrt(Number(props.population))),
    })),
  );
  for (const { center, size } of settlements) {
    paintGlow(context, center, Math.min(128, 42 + size * 0.6) * zoomScale, palette.settlement);
  }
  for (const { center, size } of settlements) {
    if (size > 60) paintGlow(context, center, size * 0.36 * zoomScale, palette.builtUp);
  }
}

function strokePath(context: CanvasRenderingContext2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

/** Water that lightens in two bands toward a crisp shoreline. */
export const waterSymbolizer: PaintSymbolizer = {
  draw(context, rings, zoom, { bbox }) {
    context.beginPath();
    for (const ring of rings) {
      ring.forEach(({ x, y }, index) => (index ? context.lineTo(x, y) : context.moveTo(x, y)));
    }
    context.fillStyle = palette.water;
    context.fill();
    if (zoom >= 9 && bbox.maxX - bbox.minX > 24) {
      context.save();
      context.clip();
      strokePath(context, palette.shallows, (zoom - 7) * 4);
      strokePath(context, palette.shoal, (zoom - 7) * 1.75);
      context.restore();
    }
    strokePath(context, palette.shoreline, zoom >= 9 ? 1 : 0.6);
  },
};
