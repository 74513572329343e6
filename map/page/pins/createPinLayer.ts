import * as L from 'leaflet';
import { linear } from 'protomaps-leaflet';
import type { MapPin, MapSettings, MapState, MapView, UserFix } from '../../protocol';
import { MAX_ZOOM } from '../../tileFormat';
import { isOverlapping, type Box } from '../box';
import { createKeyedLayers } from '../createKeyedLayers';
import { clusterPins, type PinCluster, type PinItem } from './clusterPins';
import { getSymbolBox, PIN_TARGET_PIXELS } from './createPinButton';
import { createPinMarker, type PinPlacement } from './createPinMarker';
import { getFanOffsets } from './getFanOffsets';

/** Fractions of the view's size beyond each of its edges. */
const DRAWN_PADDING = 0.05;
const CLUSTERED_PADDING = 0.2;

/** By zoom. In an overview clusters are coarser, which leaves room for the names of towns. */
const getClusterRadiusPixels = linear([
  [8.5, 56],
  [9.5, 36],
]);
const CROWDED_SPACING_PIXELS = 78;
const CROWDED_RADIUS_PIXELS = 64;
const USER_DOT_CLEARANCE_PIXELS = 24;
/** Pressing a cluster zooms until its members span about this much. */
const EXPANDED_SPAN_PIXELS = 160;

export interface PinSymbol extends PinPlacement {
  box: Box;
}

interface PinLayerHandlers {
  onPinPress(id: string): void;
  onClusterPress(expandedView: MapView): void;
}

function filterInside<Item extends PinItem>(items: Item[], bounds: L.LatLngBounds): Item[] {
  const { lat: south, lng: west } = bounds.getSouthWest();
  const { lat: north, lng: east } = bounds.getNorthEast();
  return items.filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east);
}

export function createPinLayer(map: L.Map, settings: MapSettings, handlers: PinLayerHandlers) {
  let cache: { pins: MapPin[]; zoom: number; bounds: L.LatLngBounds; items: PinItem[] } | undefined;

  function handlePress(item: PinItem): void {
    if ('id' in item) return handlers.onPinPress(item.id);
    const extent = L.bounds(item.members.map(pin => map.project(pin)));
    const scale = EXPANDED_SPAN_PIXELS / extent.getSize().distanceTo([0, 0]);
    const zoom = map.getZoom() + Math.max(1, Math.log2(scale));
    handlers.onClusterPress({ center: map.unproject(extent.getCenter()), zoom });
  }

  /** Clusters more coarsely where the markers would otherwise hide the map. */
  function clusterNearView(pins: MapPin[], zoom: number): PinItem[] {
    const items = clusterPins(pins, zoom, getClusterRadiusPixels(zoom));
    const { x: width, y: height } = map.getSize();
    const maxCount = (width * height) / CROWDED_SPACING_PIXELS ** 2;
    const isCrowded = filterInside(items, map.getBounds()).length > maxCount;
    return isCrowded && zoom < MAX_ZOOM ? clusterPins(items, zoom, CROWDED_RADIUS_PIXELS) : items;
  }

  function findItems(pins: MapPin[]): PinItem[] {
    const zoom = map.getZoom();
    const drawnBounds = map.getBounds().pad(DRAWN_PADDING);
    if (cache?.pins !== pins || cache.zoom !== zoom || !cache.bounds.contains(drawnBounds)) {
      const bounds = map.getBounds().pad(CLUSTERED_PADDING);
      cache = { pins, zoom, bounds, items: clusterNearView(filterInside(pins, bounds), zoom) };
    }
    return filterInside(cache.items, drawnBounds);
  }

  /** Spreads a cluster's pins around it, in the order of their bearings. */
  function fanOutCluster(cluster: PinCluster) {
    const center = map.project(cluster);
    const getAngle = (pin: MapPin) => Math.atan2(cluster.lat - pin.lat, pin.lng - cluster.lng);
    const offsets = getFanOffsets(cluster.members.length, PIN_TARGET_PIXELS);
    return [...cluster.members]
      .sort((a, b) => getAngle(a) - getAngle(b))
      .map((item, index) => ({
        item,
        position: map.unproject(center.add(offsets[index] ?? [0, 0])),
      }));
  }

  /** Moves a cluster just far enough that the user's dot does not hide its count. */
  function avoidUserDot(cluster: PinCluster, userFix: UserFix | null): L.LatLng {
    const offset = userFix && map.project(cluster).subtract(map.project(userFix));
    if (!offset || offset.distanceTo([0, 0]) >= USER_DOT_CLEARANCE_PIXELS) return L.latLng(cluster);
    const angle = Math.atan2(offset.y, offset.x);
    const shift = L.point(Math.cos(angle), Math.sin(angle)).multiplyBy(USER_DOT_CLEARANCE_PIXELS);
    return map.unproject(map.project(userFix).add(shift));
  }

  /** Moves a cluster below the tip of the selected pin if that pin would hide its count. */
  function avoidSelectedPin(
    cluster: PinCluster,
    position: L.LatLng,
    selectedPin: MapPin,
  ): L.LatLng {
    const tip = map.project(selectedPin);
    const box = getSymbolBox(cluster, false, map.project(position));
    if (!isOverlapping(box, getSymbolBox(selectedPin, true, tip))) return position;
    return map.unproject([box.x, tip.y + box.height / 2]);
  }

  function placeItem(
    item: PinItem,
    userFix: UserFix | null,
    selectedPin: MapPin | undefined,
  ): Pick<PinPlacement, 'item' | 'position'>[] {
    if ('id' in item) return [{ item, position: L.latLng(item) }];
    // No zoom separates pins at the same position, so the highest zoom fans clusters out.
    if (map.getZoom() >= MAX_ZOOM) return fanOutCluster(item);
    const position = avoidUserDot(item, userFix);
    return [
      { item, position: selectedPin ? avoidSelectedPin(item, position, selectedPin) : position },
    ];
  }

  return {
    layOutSymbols({ pins, selectedPinId, userFix }: MapState): PinSymbol[] {
      const selectedPin = selectedPinId ? pins.find(pin => pin.id === selectedPinId) : undefined;
      const placements = findItems(pins).flatMap(item => placeItem(item, userFix, selectedPin));
      // The selected pin shows even while it is a member of a cluster.
      if (selectedPin && !placements.some(({ item }) => item === selectedPin)) {
        placements.push({ item: selectedPin, position: L.latLng(selectedPin) });
      }
      return placements.map(({ item, position }) => {
        const isSelected = item === selectedPin;
        const identity =
          'id' in item ? [item.id, item.name, item.hasSpecialLaw] : item.members.length;
        const key = [
          identity,
          item.type,
          item.freshness,
          position.lat,
          position.lng,
          isSelected,
        ].join();
        const box = getSymbolBox(item, isSelected, map.project(position));
        return { key, item, position, isSelected, box };
      });
    },

    draw: createKeyedLayers<PinPlacement>(map, placement =>
      createPinMarker(placement, settings, () => handlePress(placement.item)),
    ),
  };
}
