import { sendMessage, subscribeToMessages } from './bridge';
import { createMapPage } from './createMapPage';

let page: ReturnType<typeof createMapPage> | undefined;

subscribeToMessages(message => {
  switch (message.type) {
    case 'initialize':
      page ??= createMapPage(message.settings, message.state);
      page.camera.moveToTarget(message.camera);
      break;
    case 'update':
      page?.updateState(message.state);
      break;
    case 'zoom':
      page?.camera.changeZoom(message.delta);
      break;
    default:
      page?.camera.moveToTarget(message);
  }
});

sendMessage({ type: 'ready' });
