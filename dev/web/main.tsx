/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { DesktopPreview } from './controls/DesktopPreview';
import { createBrowserDevice } from './device/createBrowserDevice';
import { deviceLog } from './device/deviceLog';
import { deviceSettings } from './device/deviceSettings';
import { emulateTextScale } from './device/emulateTextScale';
import { PhoneOverlay } from './device/PhoneOverlay';
import { storeSession } from './device/storeSession';
import { TestPaymentSheet } from './payment/TestPaymentSheet';

const MIN_DESKTOP_WIDTH = 900;

// Browser tests operate the simulated phone through this object.
Object.assign(window, { preview: { deviceSettings, deviceLog, storeSession } });

/** `app` fills the window, `desktop` frames it beside the controls, `none` renders nothing. */
const view =
  new URLSearchParams(location.search).get('view') ??
  (innerWidth >= MIN_DESKTOP_WIDTH ? 'desktop' : 'app');
const root = createRoot(document.getElementById('root') as HTMLElement);

if (view === 'desktop') root.render(<DesktopPreview />);
if (view === 'app') {
  // Hides inactive tabs, as a phone does.
  enableScreens();
  emulateTextScale();
  await Promise.all([...document.fonts].map(font => font.load()));
  root.render(
    <>
      <App device={createBrowserDevice()} />
      <TestPaymentSheet />
      <PhoneOverlay />
    </>,
  );
}
