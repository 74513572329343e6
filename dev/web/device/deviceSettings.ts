import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Position } from '../../../domain/geo/position';

export interface DeviceSettings {
  /** `ask` is a fresh install whose user will allow it; `searching` never gets a fix. */
  location: 'granted' | 'ask' | 'denied' | 'disabled' | 'searching';
  position: Position;
  accuracyMeters: number;
  fixAgeMs: number;
  /** Reports offline and fails every request, as airplane mode does. */
  isOffline: boolean;
  /** Reports offline while requests still succeed. */
  misreportsOffline: boolean;
  isDiskFull: boolean;
  clockOffsetMs: number;
  textScale: number;
}

const AUGUSTA: Position = { lat: 44.3106, lng: -69.7795 };

/** The state of the simulated phone, shared by the controls and the app's frame. */
export const deviceSettings = createStore<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      location: 'granted',
      position: AUGUSTA,
      accuracyMeters: 8,
      fixAgeMs: 0,
      isOffline: false,
      misreportsOffline: false,
      isDiskFull: false,
      clockOffsetMs: 0,
      textScale: 1,
    }),
    { name: 'preview.deviceSettings' },
  ),
);

addEventListener('storage', () => void deviceSettings.persist.rehydrate());

export function getDeviceTime(): Date {
  return new Date(Date.now() + deviceSettings.getState().clockOffsetMs);
}
