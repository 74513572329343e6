import {
  mdiFish,
  mdiFoodSteak,
  mdiHook,
  mdiKayaking,
  mdiPineTree,
  mdiScaleBalance,
  mdiTag,
} from '@mdi/js';
import type { Freshness } from '../../../domain/places/placeQuery';
import type { MapPin, MapSettings, PinIconName } from '../../protocol';
import type { Box } from '../box';
import { createSvgElement } from '../createElement';
import { palette } from '../palette';
import type { PinCluster } from './createPinIndex';

const PIN_RADIUS = 13;
const SELECTED_RADIUS = 17;
/** The selected pin's disc stands this far above its position. */
export const SELECTED_LIFT = 32;
const RING_WIDTH = 3;

const iconPaths: Record<PinIconName, string> = {
  fish: mdiFish,
  'scale-balance': mdiScaleBalance,
  kayaking: mdiKayaking,
  'pine-tree': mdiPineTree,
  hook: mdiHook,
  tag: mdiTag,
  'food-steak': mdiFoodSteak,
};

function getRadius(item: MapPin | PinCluster, isSelected: boolean): number {
  if ('count' in item) return PIN_RADIUS + 2.5 * (String(item.count).length - 1);
  return isSelected ? SELECTED_RADIUS : PIN_RADIUS;
}

function hasRing(freshness: Freshness | null): boolean {
  return freshness === 'week' || freshness === 'month';
}

/** A whole ring for this week and its lower half for this month, as in the app's `FreshnessSymbol`. */
function drawRing(freshness: Freshness | null, discRadius: number, color: string): SVGElement[] {
  if (!hasRing(freshness)) return [];
  const r = discRadius + 1 + RING_WIDTH / 2;
  const lowerHalf = `M${r} 0A${r} ${r} 0 0 1 ${-r} 0`;
  const d = freshness === 'week' ? `${lowerHalf}A${r} ${r} 0 0 1 ${r} 0` : lowerHalf;
  return [
    createSvgElement('path', { class: 'ring ring-casing', d, 'stroke-width': RING_WIDTH + 1.5 }),
    createSvgElement('path', { class: 'ring', d, stroke: color, 'stroke-width': RING_WIDTH }),
  ];
}

function drawIcon(name: PinIconName, size: number): SVGElement {
  const transform = `scale(${size / 24}) translate(-12 -12)`;
  return createSvgElement('path', { d: iconPaths[name], fill: 'white', transform });
}

function drawLawMark(discRadius: number, color: string): SVGElement {
  const offset = discRadius * 0.85;
  return createSvgElement(
    'g',
    { class: 'law-mark', transform: `translate(${offset} ${-offset})` },
    createSvgElement('circle', { r: 7, fill: color }),
    createSvgElement('path', { d: 'M0-3.400V.400M0 3.400v.010' }),
  );
}

/** Draws a pin or a cluster around the origin of a 44-pixel square. */
export function drawSymbol(
  item: MapPin | PinCluster,
  isSelected: boolean,
  { appearance, freshnessColor }: MapSettings,
): SVGElement {
  const r = getRadius(item, isSelected);
  const color = item.type ? appearance[item.type].color : palette.ring;
  const parts = [
    createSvgElement('circle', { class: 'shadow', r: r + 2, cy: 1 }),
    ...drawRing(item.freshness, r, freshnessColor),
  ];
  if ('count' in item) {
    parts.push(
      createSvgElement('circle', { class: 'disc', r, fill: color }),
      createSvgElement('circle', { r: r - 3, fill: 'white' }),
      createSvgElement('text', { y: 4.5, fill: color }, String(item.count)),
    );
  } else {
    parts.push(
      createSvgElement('circle', { class: 'disc', r, fill: color }),
      drawIcon(appearance[item.type].icon, r * 1.3),
    );
    if (item.hasSpecialLaw && item.type !== 'special_law_water') {
      parts.push(drawLawMark(r, appearance.special_law_water.color));
    }
  }
  if (isSelected) {
    const d = `M-10 ${r - 3}L0 ${SELECTED_LIFT}L10 ${r - 3}z`;
    parts.unshift(createSvgElement('path', { class: 'disc', d, fill: palette.ring }));
  }
  return createSvgElement('svg', { viewBox: '-22 -22 44 44', 'aria-hidden': 'true' }, ...parts);
}

/** The area that the symbol of an item at `point` covers. */
export function getSymbolBox(
  item: MapPin | PinCluster,
  isSelected: boolean,
  point: { x: number; y: number },
): Box {
  const size = 2 * (getRadius(item, isSelected) + 1 + (hasRing(item.freshness) ? RING_WIDTH : 0));
  const lift = isSelected ? SELECTED_LIFT : 0;
  return { x: point.x, y: point.y - lift, width: size, height: Math.max(size, 2 * lift) };
}
