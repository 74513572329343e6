import { NativeModules } from 'react-native';
import { describeOnPlatform } from '../../test/native/describeOnPlatform';
import { phoneLocation } from './phoneLocation';

const { PermissionsAndroid, RNDeviceInfo, RNFusedLocation } = NativeModules;

function getFixWith(getCurrentPosition) {
  RNFusedLocation.getCurrentPosition.mockImplementation(getCurrentPosition);
  return phoneLocation.getCurrentFix({ timeoutMs: 15_000, maxAgeMs: 60_000 });
}

beforeEach(() => jest.useFakeTimers());

test('a position becomes a fix', async () => {
  const position = { coords: { latitude: 44.3, longitude: -69.8, accuracy: 12 }, timestamp: 1000 };
  expect(await getFixWith((_options, onSuccess) => onSuccess(position))).toEqual({
    status: 'found',
    fix: { lat: 44.3, lng: -69.8, accuracyMeters: 12, timestamp: 1000 },
  });
});

test('a request is bounded and shows no dialog', () => {
  void getFixWith(() => {});
  expect(RNFusedLocation.getCurrentPosition.mock.calls[0][0]).toMatchObject({
    timeout: 15_000,
    maximumAge: 60_000,
    showLocationDialog: false,
    forceRequestLocation: true,
  });
});

test.each([
  { code: 1, isEnabled: true, status: 'denied' },
  { code: 2, isEnabled: false, status: 'disabled' },
  { code: 2, isEnabled: true, status: 'timeout' },
  { code: 3, isEnabled: true, status: 'timeout' },
  { code: 5, isEnabled: false, status: 'disabled' },
  { code: -1, isEnabled: true, status: 'timeout' },
])('error $code with isEnabled $isEnabled is $status', async ({ code, isEnabled, status }) => {
  RNDeviceInfo.isLocationEnabled.mockResolvedValue(isEnabled);
  expect(await getFixWith((_options, _onSuccess, onError) => onError({ code }))).toEqual({
    status,
  });
});

test('a request that the library never answers times out', async () => {
  const result = getFixWith(() => {});
  jest.advanceTimersByTime(15_000);
  expect(await result).toEqual({ status: 'timeout' });
});

describeOnPlatform('ios', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'disabled'],
  ])('authorization %s is %s', async (authorization, expected) => {
    RNFusedLocation.requestAuthorization.mockResolvedValue(authorization);
    expect(await phoneLocation.requestPermission()).toBe(expected);
  });

  test('concurrent requests share one prompt', async () => {
    await Promise.all([phoneLocation.requestPermission(), phoneLocation.requestPermission()]);
    expect(RNFusedLocation.requestAuthorization.mock.calls).toEqual([['whenInUse']]);
  });
});

describeOnPlatform('android', () => {
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'blocked'],
  ])('fine %s with coarse %s is %s', async (fineResult, coarseResult, expected) => {
    PermissionsAndroid.requestMultiplePermissions.mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fineResult,
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
    });
    expect(await phoneLocation.requestPermission()).toBe(expected);
  });

  test('a user who chose approximate location is not prompted again', async () => {
    PermissionsAndroid.checkPermission.mockResolvedValueOnce(true);
    await phoneLocation.requestPermission();
    expect(PermissionsAndroid.requestMultiplePermissions).not.toHaveBeenCalled();
  });

  test('a granted permission with location off is disabled', async () => {
    PermissionsAndroid.checkPermission.mockResolvedValueOnce(true);
    RNDeviceInfo.isLocationEnabled.mockResolvedValue(false);
    expect(await phoneLocation.requestPermission()).toBe('disabled');
  });
});
