import type * as L from 'leaflet';
import type { Position } from '../../domain/geo/position';
import type { CameraMessage, MapInsets, MapState, MapView } from '../protocol';
import { sendMessage } from './bridge';
import { getContainerCenter, getPanLimits, getView, resolveView } from './viewGeometry';

/** Room for the selected pin, which stands above its position. */
const REVEAL_MARGIN_PIXELS = 56;

/** Moves the map, keeps its view across resizes, and reports each view to the app. */
export function createCamera(map: L.Map, initialState: MapState, isAnimated: boolean) {
  const container = map.getContainer();
  const { controlSize } = initialState;
  let { insets } = initialState;
  /** A `fit` target follows the size and the insets until the user touches the map. */
  let target: CameraMessage = { type: 'fit', bounds: null };
  let isTargetPending = true;
  let isMoving = false;
  let isZooming = false;
  let isUserInControl = false;
  let isUserMove = false;

  const isVisible = () => container.clientWidth > 0 && container.clientHeight > 0;

  function applyTarget(animate: boolean): void {
    // A hidden page has no size to fit to, and Leaflet ignores `setView` during a zoom animation.
    isTargetPending = !isVisible() || isZooming;
    if (isTargetPending) return;
    isUserInControl = false;
    map.options.maxBounds = undefined;
    const view = resolveView(map, target, insets, controlSize);
    // Leaflet fires `zoomstart` a frame late, and its animation would undo a move made before then.
    isZooming = view.zoom !== map.getZoom();
    map.setView(getContainerCenter(map, view, insets), view.zoom, { animate });
  }

  function moveToTarget(nextTarget: CameraMessage): void {
    target = nextTarget;
    applyTarget(isAnimated && !isTargetPending);
  }

  function holdCurrentView(): void {
    if (!isTargetPending) target = { type: 'center', ...getView(map, insets) };
  }

  function reportView(): void {
    sendMessage({ type: 'viewChange', view: { ...getView(map, insets), isUserMove } });
  }

  function handleUserInput(): void {
    if (isTargetPending) return;
    isUserInControl = true;
    holdCurrentView();
    map.options.maxBounds = getPanLimits(map, insets);
  }

  map.options.maxBoundsViscosity = 1;
  for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
    container.addEventListener(eventName, handleUserInput, { capture: true, passive: true });
  }
  map.on('zoomstart zoomend', event => (isZooming = event.type === 'zoomstart'));
  map.on('movestart', () => {
    isMoving = true;
    isUserMove ||= isUserInControl;
  });
  // The app may have moved the map during the drag.
  map.on('dragend', () => (isUserInControl = isUserMove = true));
  map.on('moveend', () => {
    if (isTargetPending) return applyTarget(isAnimated && isMoving);
    isMoving = false;
    if (isUserInControl) holdCurrentView();
    reportView();
    isUserMove = false;
  });

  new ResizeObserver(() => {
    if (!isVisible()) return;
    const hasResized = !map.getSize().equals([container.clientWidth, container.clientHeight]);
    isTargetPending ||= hasResized;
    map.invalidateSize({ pan: false });
    if (isTargetPending) applyTarget(false);
  }).observe(container);

  return {
    moveToTarget,

    /** False while pixel positions are undefined or about to change scale. */
    isSteady: () => !isTargetPending && !isZooming,

    changeZoom(delta: number): void {
      const { center, zoom } = resolveView(map, target, insets, controlSize);
      moveToTarget({ type: 'center', center, zoom: zoom + delta });
    },

    /** Moves on the user's behalf. */
    zoomTo(view: MapView): void {
      isUserMove = true;
      moveToTarget({ type: 'center', ...view });
    },

    setInsets(nextInsets: MapInsets): void {
      insets = nextInsets;
      const isAppMoving = !isUserInControl && isMoving;
      if (target.type === 'fit' || isTargetPending || isAppMoving) return moveToTarget(target);
      holdCurrentView();
      reportView();
    },

    /** Centers on `position` if it is off screen or under an overlay. */
    revealPosition(position: Position): void {
      if (!isVisible()) return;
      const { center, zoom } = resolveView(map, target, insets, controlSize);
      const offset = map.project(position, zoom).subtract(map.project(center, zoom));
      const { x: width, y: height } = map.getSize();
      const isInView =
        Math.abs(offset.x) < (width - insets.left - insets.right) / 2 &&
        Math.abs(offset.y - REVEAL_MARGIN_PIXELS / 2) <
          (height - insets.top - insets.bottom - REVEAL_MARGIN_PIXELS) / 2;
      if (!isInView) moveToTarget({ type: 'center', center: position, zoom });
    },
  };
}
