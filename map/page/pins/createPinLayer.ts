import * as L from 'leaflet';
import type { MapPin, MapSettings, MapState, MapView } from '../../protocol';
import { MAX_ZOOM } from '../../tileFormat';
import type { Box } from '../box';
import { createKeyedLayers } from '../createKeyedLayers';
import { createPinIndex, PIN_TARGET_PIXELS, type PinCluster } from './createPinIndex';
import { createPinMarker, type PinPlacement } from './createPinMarker';
import { getSymbolBox } from './drawSymbol';
import { getFanOffsets } from './getFanOffsets';

/** The fraction of the view that is also drawn beyond each edge. */
const VIEW_PADDING = 0.15;
/** Below this zoom clusters are coarser, which leaves room for the names of cities. */
const OVERVIEW_MAX_ZOOM = 8.75;

export interface PinSymbol extends PinPlacement {
  box: Box;
}

interface PinLayerHandlers {
  onPinPress(id: string): void;
  onClusterPress(expandedView: MapView): void;
}

function getClusterZoom(zoom: number): number {
  return Math.floor(zoom < OVERVIEW_MAX_ZOOM ? zoom - 0.25 : zoom + 0.5);
}

export function createPinLayer(map: L.Map, settings: MapSettings, handlers: PinLayerHandlers) {
  let index = createPinIndex([]);

  function handlePress(item: MapPin | PinCluster): void {
    if ('id' in item) return handlers.onPinPress(item.id);
    const zoom = Math.max(index.getExpansionZoom(item) + 0.25, map.getZoom() + 1);
    handlers.onClusterPress({ center: item, zoom });
  }

  const showMarkers = createKeyedLayers<PinPlacement>(map, placement =>
    createPinMarker(placement, settings, () => handlePress(placement.item)),
  );

  /** Spreads a cluster's pins around it, in the order of their bearings. */
  function fanOutCluster(cluster: PinCluster) {
    const center = map.project(cluster);
    const getAngle = (pin: MapPin) => Math.atan2(cluster.lat - pin.lat, pin.lng - cluster.lng);
    const offsets = getFanOffsets(cluster.count, PIN_TARGET_PIXELS);
    return index
      .getMembers(cluster)
      .sort((a, b) => getAngle(a) - getAngle(b))
      .map((item, order) => ({
        item,
        position: map.unproject(center.add(offsets[order] ?? [0, 0])),
      }));
  }

  function findVisibleItems(): Pick<PinPlacement, 'item' | 'position'>[] {
    const view = map.getBounds().pad(VIEW_PADDING);
    const bounds = {
      south: view.getSouth(),
      west: view.getWest(),
      north: view.getNorth(),
      east: view.getEast(),
    };
    // No zoom separates pins at the same position, so the highest zoom fans clusters out.
    const isMaxZoom = map.getZoom() >= MAX_ZOOM;
    return index
      .findItems(bounds, getClusterZoom(map.getZoom()))
      .flatMap(item =>
        isMaxZoom && 'count' in item ? fanOutCluster(item) : [{ item, position: L.latLng(item) }],
      );
  }

  return {
    draw({ pins, selectedPinId }: MapState): PinSymbol[] {
      if (index.pins !== pins) {
        index = createPinIndex(pins);
        showMarkers([]);
      }
      const items = findVisibleItems();
      const selectedPin = selectedPinId && pins.find(pin => pin.id === selectedPinId);
      // The selected pin shows even while it is a member of a cluster.
      if (selectedPin && !items.some(({ item }) => item === selectedPin)) {
        items.push({ item: selectedPin, position: L.latLng(selectedPin) });
      }
      const symbols = items.map(({ item, position }) => {
        const isSelected = item === selectedPin;
        const id = 'id' in item ? item.id : item.clusterId;
        const key = [id, position.lat, position.lng, isSelected].join();
        const box = getSymbolBox(item, isSelected, map.project(position));
        return { key, item, position, isSelected, box };
      });
      showMarkers(symbols);
      return symbols;
    },
  };
}
