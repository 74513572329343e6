import { AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { fileSystemModule, resetFileSystem } from './fakeFileSystem';

// Only the native side of each library is mocked, so its JavaScript, with its validation, runs.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const storedValues = new Map();
const keychainEntries = new Map();
const eventEmitterMethods = { addListener() {}, removeListeners() {} };
const createPickerModule = () => ({ open: jest.fn(), dismiss: jest.fn() });

Object.assign(NativeModules, {
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  ImageResizer: { createResizedImage: jest.fn() },
  NotifeeApiModule: {
    ...eventEmitterMethods,
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getTriggerNotificationIds: jest.fn(async () => []),
    cancelNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
  },
  PermissionsAndroid: { checkPermission: jest.fn(), requestMultiplePermissions: jest.fn() },
  ReactNativeFs: fileSystemModule,
  RNAsyncStorage: {
    getValues: async (_database, [key]) => [{ key, value: storedValues.get(key) }],
    setValues: async (_database, [{ key, value }]) => storedValues.set(key, value),
    removeValues: async (_database, [key]) => storedValues.delete(key),
  },
  RNCDatePicker: createPickerModule(),
  RNCTimePicker: createPickerModule(),
  RNCMaterialDatePicker: createPickerModule(),
  RNCMaterialTimePicker: createPickerModule(),
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: jest.fn(),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDeviceInfo: { ...eventEmitterMethods, appVersion: '1.0.0', isLocationEnabled: jest.fn() },
  RNFusedLocation: {
    ...eventEmitterMethods,
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({ service }) => keychainEntries.get(service) ?? false,
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      keychainEntries.set(service, { username, password });
      return { service };
    }),
    resetGenericPasswordForOptions: async ({ service }) => keychainEntries.delete(service),
  },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
});

beforeEach(() => {
  storedValues.clear();
  keychainEntries.clear();
  resetFileSystem();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  NativeModules.RNDeviceInfo.isLocationEnabled.mockResolvedValue(true);
});

// React Native's preset replaces these two modules with mocks that deliver no events.
AppState.addEventListener = (_type, listener) =>
  DeviceEventEmitter.addListener('appStateChange', listener);
Linking.addEventListener = (_type, listener) => DeviceEventEmitter.addListener('url', listener);
