// Installs `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneDevice } from './src/device/createPhoneDevice';

const device = createPhoneDevice();

function PhoneApp() {
  return createElement(App, { device });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
