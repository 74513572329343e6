import {
  mdiFish,
  mdiFoodSteak,
  mdiHook,
  mdiKayaking,
  mdiPineTree,
  mdiScaleBalance,
  mdiTag,
} from '@mdi/js';
import type { MapPin, MapSettings, MapText, PinIconName } from '../../protocol';
import type { Box } from '../box';
import { createElement, createIconElement } from '../createElement';
import { palette } from '../palette';
import type { PinItem } from './clusterPins';

export const PIN_TARGET_PIXELS = 44;

const DISC_PIXELS = 28;
const SELECTED_DISC_PIXELS = 36;
const PIXELS_PER_EXTRA_DIGIT = 5;
const RING_WIDTH_PIXELS = 4;
/** The selected pin's disc stands this far above its position. */
const SELECTED_LIFT_PIXELS = 32;

const iconPaths: Record<PinIconName, string> = {
  fish: mdiFish,
  'scale-balance': mdiScaleBalance,
  kayaking: mdiKayaking,
  'pine-tree': mdiPineTree,
  hook: mdiHook,
  tag: mdiTag,
  'food-steak': mdiFoodSteak,
};

function getDiscPixels(item: PinItem, isSelected: boolean): number {
  if ('id' in item) return isSelected ? SELECTED_DISC_PIXELS : DISC_PIXELS;
  return DISC_PIXELS + PIXELS_PER_EXTRA_DIGIT * (String(item.members.length).length - 1);
}

function describePin({ freshness, hasSpecialLaw }: MapPin, text: MapText): string {
  return [freshness && text.freshness[freshness], hasSpecialLaw && text.specialLaw]
    .filter(Boolean)
    .join(', ');
}

/** pins.css draws the freshness ring, the special-law mark and the selected pin's tail. */
export function createPinButton(
  item: PinItem,
  isSelected: boolean,
  { appearance, text }: MapSettings,
): HTMLElement {
  const disc = createElement('disc');
  disc.style.width = disc.style.height = `${getDiscPixels(item, isSelected)}px`;
  disc.style.color = item.type ? appearance[item.type].color : palette.mixedCluster;
  if (item.freshness) disc.classList.add(`stocked-${item.freshness}`);

  const button = document.createElement('button');
  button.className = isSelected ? 'pin selected' : 'pin';
  if (isSelected) button.style.top = `${-SELECTED_LIFT_PIXELS}px`;
  button.append(disc);

  if ('members' in item) {
    disc.classList.add('cluster');
    disc.append(String(item.members.length));
    button.setAttribute('aria-label', `${item.members.length} ${text.places}`);
  } else {
    disc.classList.toggle('special-law', item.hasSpecialLaw && item.type !== 'special_law_water');
    disc.append(createIconElement(iconPaths[appearance[item.type].icon]));
    button.setAttribute('aria-label', item.name);
    button.setAttribute('aria-description', describePin(item, text));
    button.setAttribute('aria-current', String(isSelected));
  }
  return button;
}

/** The area that the symbol of an item at `point` covers. */
export function getSymbolBox(item: PinItem, isSelected: boolean, point: Pick<Box, 'x' | 'y'>): Box {
  const hasRing = item.freshness === 'week' || item.freshness === 'month';
  const hasLawMark = 'id' in item && item.hasSpecialLaw;
  const size =
    getDiscPixels(item, isSelected) + (hasRing || hasLawMark ? 2 * RING_WIDTH_PIXELS : 0);
  const lift = isSelected ? SELECTED_LIFT_PIXELS : 0;
  return { x: point.x, y: point.y - lift, width: size, height: Math.max(size, 2 * lift) };
}
