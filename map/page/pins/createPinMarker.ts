import * as L from 'leaflet';
import type { MapSettings } from '../../protocol';
import { palette } from '../palette';
import type { PinItem } from './clusterPins';
import { createPinButton } from './createPinButton';

const SELECTED_Z_INDEX_OFFSET = 10_000;

export interface PinPlacement {
  key: string;
  item: PinItem;
  /** Differs from the item's own position when the symbol has been moved aside. */
  position: L.LatLng;
  isSelected: boolean;
}

export function createPinMarker(
  { item, position, isSelected }: PinPlacement,
  settings: MapSettings,
  onPress: () => void,
): L.Layer {
  const html = createPinButton(item, isSelected, settings);
  const marker = L.marker(position, {
    icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
    // The button takes the focus.
    keyboard: false,
    autoPanOnFocus: false,
    zIndexOffset: isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
  }).on('click', onPress);
  if ('members' in item || position.equals(item)) return marker;

  const leaderStyle = { color: palette.leaderLine, weight: 1.5, interactive: false };
  return L.layerGroup([
    L.polyline([item, position], leaderStyle),
    L.circleMarker(item, { ...leaderStyle, radius: 2, fillOpacity: 1 }),
    marker,
  ]);
}
