import type Point from '@mapbox/point-geometry';
import type { PreparedTile } from 'protomaps-leaflet';
import {
  DATA_ZOOM_OFFSET,
  DISPLAY_TILE_SIZE,
  MAX_DATA_ZOOM,
  MAX_SETTLEMENT_RADIUS_PIXELS,
} from '../../tileFormat';
import { palette } from '../palette';

const GLOW_REFERENCE_ZOOM = MAX_DATA_ZOOM + DATA_ZOOM_OFFSET;
/** Radii are in pixels at `GLOW_REFERENCE_ZOOM`, and grow with the square root of the population. */
const glowStyles = [
  { color: palette.clearing, baseRadius: 72, growth: 0, minPopulation: 0 },
  { color: palette.settlement, baseRadius: 42, growth: 0.6, minPopulation: 2000 },
  { color: palette.builtUp, baseRadius: 0, growth: 0.36, minPopulation: 4000 },
];
/** Smaller glows read as blemishes. */
const MIN_GLOW_RADIUS_PIXELS = 24;

const TREE_MIN_ZOOM = 10;
const TREE_OUTLINE = 'l3 5h-1.6l2.6 4h-3.4v2h-1.2v-2h-3.4l2.6-4h-1.6z';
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
  const distanceToTile = Math.max(-x, -y, x - DISPLAY_TILE_SIZE, y - DISPLAY_TILE_SIZE);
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
  context.fillRect(0, 0, DISPLAY_TILE_SIZE, DISPLAY_TILE_SIZE);
  if (tile.z >= TREE_MIN_ZOOM) {
    context.fillStyle = palette.treeSymbol;
    context.fill(treePath);
  }
  const zoomScale = 2 ** (tile.z - GLOW_REFERENCE_ZOOM);
  const settlements = (tile.data.get('settlements') ?? []).flatMap(({ geom, props }) =>
    geom.flat().map(point => ({
      center: point.mult(tile.scale).add(tile.origin).sub(origin),
      population: Number(props.population),
    })),
  );
  for (const { color, baseRadius, growth, minPopulation } of glowStyles) {
    for (const { center, population } of settlements) {
      const radius = Math.min(
        MAX_SETTLEMENT_RADIUS_PIXELS,
        baseRadius + growth * Math.sqrt(population),
      );
      if (population >= minPopulation) paintGlow(context, center, radius * zoomScale, color);
    }
  }
}
