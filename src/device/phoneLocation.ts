import { PermissionsAndroid, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { LocationAdapter, LocationPermission, LocationResult } from './Device';

const PERMISSION_DENIED_ERROR_CODE = 1;

async function requestIosPermission(): Promise<LocationPermission> {
  const authorization = await Geolocation.requestAuthorization('whenInUse');
  // iOS prompts only once, so `denied` is as final as `restricted`.
  return authorization === 'granted' || authorization === 'disabled' ? authorization : 'blocked';
}

/** Android grants the coarse permission with either accuracy that the user can choose. */
async function requestAndroidPermission(): Promise<LocationPermission> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
    const results = Object.values(
      await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
    );
    if (!results.includes('granted')) return results.includes('denied') ? 'denied' : 'blocked';
  }
  return (await isLocationEnabled()) ? 'granted' : 'disabled';
}

function convertPosition({ coords, timestamp }: GeoPosition): LocationResult {
  const { latitude: lat, longitude: lng, accuracy: accuracyMeters } = coords;
  return { status: 'found', fix: { lat, lng, accuracyMeters, timestamp } };
}

/** The library gives one error code both when location is off and when no fix is available. */
async function classifyFailure(errorCode: number): Promise<LocationResult> {
  if (errorCode === PERMISSION_DENIED_ERROR_CODE) return { status: 'denied' };
  return { status: (await isLocationEnabled()) ? 'timeout' : 'disabled' };
}

/** On iOS, a second request while the prompt is open would leave the first unresolved. */
let pendingPermission: Promise<LocationPermission> | null = null;

export const phoneLocation: LocationAdapter = {
  requestPermission() {
    const requestFromSystem =
      Platform.OS === 'ios' ? requestIosPermission : requestAndroidPermission;
    pendingPermission ??= requestFromSystem().finally(() => (pendingPermission = null));
    return pendingPermission;
  },

  getCurrentFix({ timeoutMs, maxAgeMs }) {
    return new Promise(resolve => {
      // Android starts the native timeout only after a settings check, which can stall.
      const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
      function resolveResult(result: LocationResult): void {
        clearTimeout(timer);
        resolve(result);
      }
      Geolocation.getCurrentPosition(
        position => resolveResult(convertPosition(position)),
        error => void classifyFailure(error.code).then(resolveResult),
        {
          enableHighAccuracy: true,
          timeout: timeoutMs,
          maximumAge: maxAgeMs,
          showLocationDialog: false,
          // Uses GPS alone when Google's location accuracy setting is off.
          forceRequestLocation: true,
        },
      );
    });
  },
};
