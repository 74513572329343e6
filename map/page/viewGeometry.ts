import * as L from 'leaflet';
import type { BoundingBox } from '../../domain/geo/boundingBox';
import type { Position } from '../../domain/geo/position';
import type { CameraMessage, MapInsets, MapState, MapView } from '../protocol';
import { MAX_ZOOM, MIN_ZOOM } from '../tileFormat';

/** Defined by `buildPage`. */
declare const REGION_BOUNDS: BoundingBox;

export const ZOOM_SNAP = 0.125;

const FIT_PADDING_PIXELS = 12;
/** A frame around a single place still shows its surroundings. */
const MAX_FIT_ZOOM = MAX_ZOOM - 1;

function toLatLngBounds({ south, west, north, east }: BoundingBox): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

function snapZoom(zoom: number, maxZoom: number): number {
  return clampNumber(Math.floor(zoom / ZOOM_SNAP) * ZOOM_SNAP, MIN_ZOOM, maxZoom);
}

/** Tiles end a little outside the region. */
function clampToRegion({ lat, lng }: Position): Position {
  const { south, west, north, east } = REGION_BOUNDS;
  return { lat: clampNumber(lat, south, north), lng: clampNumber(lng, west, east) };
}

/** From the center of the container to the center of the area inside `insets`. */
function getInsetOffset({ top, right, bottom, left }: MapInsets): L.Point {
  return L.point((left - right) / 2, (top - bottom) / 2);
}

export function getView(map: L.Map, insets: MapInsets): MapView {
  const { lat, lng } = map.unproject(map.project(map.getCenter()).add(getInsetOffset(insets)));
  return { center: { lat, lng }, zoom: map.getZoom() };
}

/** The center to give Leaflet so that `view` is centered inside `insets`. */
export function getContainerCenter(map: L.Map, view: MapView, insets: MapInsets): L.LatLng {
  const point = map.project(view.center, view.zoom).subtract(getInsetOffset(insets));
  return map.unproject(point, view.zoom);
}

export function resolveView(
  map: L.Map,
  target: CameraMessage,
  insets: MapInsets,
  controlSize: MapState['controlSize'],
): MapView {
  if (target.type === 'center') {
    // Leaflet has no zoom until its first view is set.
    const zoom = target.zoom ?? map.getZoom() ?? MAX_FIT_ZOOM;
    return { center: clampToRegion(target.center), zoom: snapZoom(zoom, MAX_ZOOM) };
  }
  const bounds = toLatLngBounds(target.bounds ?? REGION_BOUNDS);
  const box = L.bounds(
    map.project(bounds.getNorthWest(), 0),
    map.project(bounds.getSouthEast(), 0),
  );
  const height = map.getSize().y - insets.top - insets.bottom - 2 * FIT_PADDING_PIXELS;
  // On a short screen the app's buttons reach the frame's widest part, so it goes to their left.
  const controlWidth = controlSize && controlSize.height > height / 2 ? controlSize.width : 0;
  const width =
    map.getSize().x - insets.left - insets.right - controlWidth - 2 * FIT_PADDING_PIXELS;
  const scale = Math.min(
    Math.max(1, width) / box.getSize().x,
    Math.max(1, height) / box.getSize().y,
  );

  const zoom = snapZoom(Math.log2(scale), MAX_FIT_ZOOM);
  const center = box.getCenter().add([controlWidth / 2 / 2 ** zoom, 0]);
  return { center: clampToRegion(map.unproject(center, 0)), zoom };
}

/** The Leaflet `maxBounds` that keep the center of the area inside `insets` within the region. */
export function getPanLimits(map: L.Map, insets: MapInsets): L.LatLngBounds {
  const bounds = toLatLngBounds(REGION_BOUNDS);
  const halfSize = map.getSize().divideBy(2);
  const offset = getInsetOffset(insets);
  return L.latLngBounds(
    map.unproject(map.project(bounds.getNorthWest()).subtract(offset).subtract(halfSize)),
    map.unproject(map.project(bounds.getSouthEast()).subtract(offset).add(halfSize)),
  );
}
