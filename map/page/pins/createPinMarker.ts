import * as L from 'leaflet';
import type { MapPin, MapSettings, MapText } from '../../protocol';
import { palette } from '../palette';
import { PIN_TARGET_PIXELS, type PinCluster } from './createPinIndex';
import { drawSymbol, SELECTED_LIFT } from './drawSymbol';

const SELECTED_Z_INDEX_OFFSET = 10_000;

export interface PinPlacement {
  key: string;
  item: MapPin | PinCluster;
  /** Differs from the item's own position when its cluster is fanned out. */
  position: L.LatLng;
  isSelected: boolean;
}

function describePin({ freshness, hasSpecialLaw }: MapPin, text: MapText): string {
  return [freshness && text.freshness[freshness], hasSpecialLaw && text.specialLaw]
    .filter(Boolean)
    .join(', ');
}

function createButton({ item, isSelected }: PinPlacement, settings: MapSettings): HTMLElement {
  const button = document.createElement('button');
  button.className = 'pin';
  button.append(drawSymbol(item, isSelected, settings));
  if ('count' in item) {
    button.setAttribute('aria-label', `${item.count} ${settings.text.places}`);
  } else {
    button.setAttribute('aria-label', item.name);
    button.setAttribute('aria-description', describePin(item, settings.text));
    button.setAttribute('aria-current', String(isSelected));
  }
  return button;
}

export function createPinMarker(
  placement: PinPlacement,
  settings: MapSettings,
  onPress: () => void,
): L.Layer {
  const { item, position, isSelected } = placement;
  const marker = L.marker(position, {
    icon: L.divIcon({
      html: createButton(placement, settings),
      className: '',
      iconSize: [PIN_TARGET_PIXELS, PIN_TARGET_PIXELS],
      iconAnchor: [PIN_TARGET_PIXELS / 2, PIN_TARGET_PIXELS / 2 + (isSelected ? SELECTED_LIFT : 0)],
    }),
    // The button takes the focus.
    keyboard: false,
    zIndexOffset: isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
  }).on('click', onPress);
  if (position.equals(item)) return marker;

  const leaderStyle = { color: palette.leaderLine, weight: 1.5, interactive: false };
  return L.layerGroup([
    L.polyline([item, position], leaderStyle),
    L.circleMarker(item, { ...leaderStyle, radius: 2, fillOpacity: 1 }),
    marker,
  ]);
}
