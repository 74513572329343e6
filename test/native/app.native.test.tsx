import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, NativeModules } from 'react-native';
import { describeOnPlatform } from './describeOnPlatform';
import { fetchSampleParams } from './fetchSampleParams';
import {
  emitDeviceEvent,
  findUnwrappedStrings,
  getRootNavigation,
  launchApp,
  openScreen,
  openTab,
  registeredAppName,
  signInAsResident,
  waitOptions,
} from './nativeAppDriver';

const augustaCoordinates = { latitude: 44.3106, longitude: -69.7795, accuracy: 10 };
const consoleError = jest.spyOn(console, 'error');
const fetchFromNetwork = globalThis.fetch;
const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(async () => {
  // Replies from the real backend arrive outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  fetchSpy.mockImplementation(fetchFromNetwork);
  NativeModules.PermissionsAndroid.checkPermission.mockResolvedValue(true);
  NativeModules.RNFusedLocation.requestAuthorization.mockResolvedValue('granted');
  NativeModules.RNFusedLocation.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: augustaCoordinates, timestamp: Date.now() }),
  );
  await launchApp();
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('index.js registers the name that the native projects start', () => {
  expect(registeredAppName).toBe('Pinewater');
});

test('a guest can open every tab', async () => {
  for (const name of ['Map', 'Wallet', 'Laws', 'Account', 'Home']) {
    await openTab(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(findUnwrappedStrings()).toEqual([]);
  }
});

test('every screen renders the sample', async () => {
  const paramsByRouteName = await fetchSampleParams();
  await signInAsResident();
  const { routeNames } = getRootNavigation().getState();
  for (const routeName of routeNames.filter(name => name !== 'Tabs')) {
    await openScreen(routeName, paramsByRouteName[routeName]);
    expect({
      routeName,
      hasBackButton: screen.queryAllByLabelText('Back').length > 0,
      unwrappedStrings: findUnwrappedStrings(),
    }).toEqual({ routeName, hasBackButton: true, unwrappedStrings: [] });
    await act(async () => getRootNavigation().popToTop());
  }
});

test('the wallet shows its licenses after a restart without a connection', async () => {
  await signInAsResident();
  await openTab('Wallet');
  const licenseCount = screen.getAllByText(/ME-/).length;
  await screen.unmountAsync();

  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
  await launchApp();
  await openTab('Wallet');
  expect((await screen.findAllByText(/ME-/, {}, waitOptions)).length).toBe(licenseCount);
});

test('a lost connection shows the offline strip', async () => {
  await emitDeviceEvent('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  await emitDeviceEvent('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  const pressBackButton = () => emitDeviceEvent('hardwareBackPress');

  test('the back button returns to the previous tab', async () => {
    await openTab('Laws');
    await openTab('Account');
    await pressBackButton();
    expect(screen.getByRole('tab', { name: 'Laws' })).toBeSelected();
  });

  test('the back button closes a screen', async () => {
    await openScreen('About');
    await pressBackButton();
    expect(getRootNavigation().getState().routes).toMatchObject([{ name: 'Tabs' }]);
  });

  test('the back button closes the map search', async () => {
    await openTab('Map');
    fireEvent.changeText(screen.getByLabelText('Search towns and places'), 'pond');
    await pressBackButton();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(screen.getByLabelText('Search towns and places')).toHaveDisplayValue('');
  });

  test('the back button asks before it discards typed text', async () => {
    await signInAsResident();
    await openScreen('Profile');
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Changed Name');
    await pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the back button leaves the app from Home', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
