import * as L from 'leaflet';
import type { MapSettings, MapState } from '../protocol';
import { MAX_ZOOM, MIN_ZOOM } from '../tileFormat';
import { BaseLayer } from './base/BaseLayer';
import { loadVisibleTiles } from './base/tileView';
import { sendMessage } from './bridge';
import { createCamera } from './createCamera';
import { createFooter } from './createFooter';
import { createLocationLayer } from './createLocationLayer';
import { createLabelLayer } from './labels/createLabelLayer';
import { createPinLayer } from './pins/createPinLayer';
import { createPondLayer } from './pins/createPondLayer';
import { createShapeLayer } from './pins/createShapeLayer';
import { exhaustFrameBudget, setFrameBudgetEnforced, waitForFrameBudget } from './frameBudget';
import { ZOOM_SNAP } from './viewGeometry';

const PAN_REDRAW_INTERVAL_MS = 250;

export function createMapPage(settings: MapSettings, initialState: MapState) {
  let state = initialState;
  let latestDrawId = 0;
  let hasPendingDraw = true;

  const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = L.map('map', {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: ZOOM_SNAP,
    zoomControl: false,
    // Leaflet's own credit holds a link, which would take the web view off the page.
    attributionControl: false,
    trackResize: false,
    bounceAtZoomLimits: false,
    fadeAnimation: false,
    zoomAnimation: isAnimated,
    inertia: isAnimated,
  });
  const container = map.getContainer();
  const camera = createCamera(map, state, isAnimated);
  const baseLayer = new BaseLayer().addTo(map);
  const onPinPress = (id: string) => sendMessage({ type: 'pinPress', id });
  const pinLayer = createPinLayer(map, settings, { onPinPress, onClusterPress: camera.zoomTo });
  const shapeLayer = createShapeLayer(map, settings.appearance, onPinPress);
  const pondLayer = createPondLayer(map);
  const locationLayer = createLocationLayer(map);
  const labelLayer = createLabelLayer(map);
  const footer = createFooter(map, settings.text);

  function updateBusyState(): void {
    const isBusy = hasPendingDraw || baseLayer.isLoading();
    container.setAttribute('aria-busy', String(isBusy));
    if (!isBusy) setFrameBudgetEnforced(true);
  }

  /** Draws all that lies over the tiles. Labels come last, because they avoid everything else. */
  async function drawOverlays(): Promise<void> {
    const drawId = ++latestDrawId;
    const isCurrent = () => drawId === latestDrawId && camera.isSteady();
    hasPendingDraw = true;
    updateBusyState();

    await waitForFrameBudget();
    if (!isCurrent()) return;
    const obstacles = [...locationLayer.getObstacles(state), ...footer.draw(state.insets)];
    const symbols = pinLayer.layOutSymbols(state);

    await waitForFrameBudget();
    if (!isCurrent()) return;
    const [tiles] = await Promise.all([
      loadVisibleTiles(map),
      locationLayer.draw(state),
      pinLayer.draw(symbols),
      shapeLayer.draw(state),
    ]);

    await waitForFrameBudget();
    if (!isCurrent()) return;
    await Promise.all([
      pondLayer.draw(symbols, tiles),
      labelLayer.draw({
        tiles,
        symbols,
        obstacles,
        insets: state.insets,
        controlSize: state.controlSize,
      }),
    ]);
    if (isCurrent()) hasPendingDraw = false;
    updateBusyState();
  }

  function requestDraw(): void {
    void drawOverlays();
  }

  function updateState(changes: Partial<MapState>): void {
    state = { ...state, ...changes };
    container.inert = !state.isInteractive;
    if (changes.insets) camera.setInsets(changes.insets);
    if (changes.selectedPinId) {
      const selectedPin = state.pins.find(pin => pin.id === state.selectedPinId);
      if (selectedPin) camera.revealPosition(selectedPin);
    }
    requestDraw();
  }

  container.inert = !state.isInteractive;
  container.style.setProperty('--freshness-color', settings.freshnessColor);
  container.style.setProperty('--special-law-color', settings.appearance.special_law_water.color);
  baseLayer.on('loading load', updateBusyState);
  // A jump without animation discards every tile, and has no gesture to keep smooth.
  map.on('viewreset', () => setFrameBudgetEnforced(false));
  // Leaflet repositions every marker in these frames.
  map.on('zoomanim zoomend', exhaustFrameBudget);
  map.on('moveend', requestDraw);
  map.on('move', L.Util.throttle(requestDraw, PAN_REDRAW_INTERVAL_MS, undefined));
  map.on('click', ({ latlng: { lat, lng } }) =>
    sendMessage({ type: 'mapPress', position: { lat, lng } }),
  );

  return { camera, updateState };
}
