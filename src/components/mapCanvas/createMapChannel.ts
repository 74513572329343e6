import type {
  AppMessage,
  CameraMessage,
  MapSettings,
  MapState,
  PageMessage,
} from '../../../map/protocol';

interface MapChannelOptions {
  settings: MapSettings;
  initialState: MapState;
  postMessage(message: string): void;
}

/** Pins are compared by identity, because serializing them on each render would be slow. */
function findChanges(previous: MapState, next: MapState): Partial<MapState> {
  const changedKeys = (Object.keys(next) as (keyof MapState)[]).filter(key =>
    key === 'pins'
      ? previous.pins !== next.pins
      : JSON.stringify(previous[key]) !== JSON.stringify(next[key]),
  );
  return Object.fromEntries(changedKeys.map(key => [key, next[key]]));
}

/**
 * The app's end of the map protocol. A web view queues no messages, so the channel keeps the latest
 * state and camera, and sends both whenever a page reports `ready`.
 */
export function createMapChannel({ settings, initialState, postMessage }: MapChannelOptions) {
  let state = initialState;
  let camera: CameraMessage = { type: 'fit', bounds: null };
  let isPageReady = false;

  function sendMessage(message: AppMessage): void {
    if (isPageReady) postMessage(JSON.stringify(message));
  }

  return {
    setState(nextState: MapState): void {
      const changes = findChanges(state, nextState);
      state = nextState;
      if (Object.keys(changes).length > 0) sendMessage({ type: 'update', state: changes });
    },

    moveCamera(nextCamera: CameraMessage): void {
      camera = nextCamera;
      sendMessage(camera);
    },

    changeZoom(delta: number): void {
      sendMessage({ type: 'zoom', delta });
    },

    receiveMessage(json: string): PageMessage {
      const message = JSON.parse(json) as PageMessage;
      if (message.type === 'ready') {
        isPageReady = true;
        sendMessage({ type: 'initialize', settings, state, camera });
      } else if (message.type === 'viewChange') {
        camera = { type: 'center', center: message.view.center, zoom: message.view.zoom };
      }
      return message;
    },

    disconnectPage(): void {
      isPageReady = false;
    },
  };
}
