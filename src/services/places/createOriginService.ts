import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { isInsideBoundary } from '../../../domain/geo/boundary';
import { getDistanceKm } from '../../../domain/geo/distance';
import { positionSchema, type Position, type Town } from '../../../domain/geo/position';
import { stateBoundary } from '../../../region/boundary';
import type { LocationFix, LocationResult, Unsubscribe } from '../../device/Device';
import type { CoreServices } from '../createCoreServices';

const FIX_OPTIONS = { timeoutMs: 20_000, maxAgeMs: 30_000 };
const MAX_PRECISE_ACCURACY_METERS = 500;

/** A smaller change between two fixes is noise, and would only reshuffle the lists. */
const MIN_MOVEMENT_KM = 0.02;

interface DeviceOrigin extends Position {
  source: 'device';
  accuracyMeters: number;
  isApproximate: boolean;
}

const townOriginSchema = positionSchema.extend({ source: z.literal('town'), name: z.string() });

/** Where distances are measured from. It never leaves the phone. */
export type Origin = DeviceOrigin | z.infer<typeof townOriginSchema>;

/**
 * - `notGranted`: no permission, and the app has not asked since it started.
 * - `denied`: the user just declined; `blocked`: only the system settings can allow it.
 * - `timeout`: no fix arrived. An earlier fix, if any, remains the origin.
 */
export type LocationStatus =
  | 'searching'
  | 'found'
  | 'notGranted'
  | 'denied'
  | 'blocked'
  | 'disabled'
  | 'timeout'
  | 'outsideState';

export interface OriginState {
  origin: Origin | null;
  status: LocationStatus;
}

function convertToOrigin(fix: LocationFix, previous: DeviceOrigin | null): DeviceOrigin {
  const { lat, lng, accuracyMeters } = fix;
  const isApproximate = accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
  const isUnchanged =
    previous?.isApproximate === isApproximate && getDistanceKm(previous, fix) < MIN_MOVEMENT_KM;
  return isUnchanged ? previous : { source: 'device', lat, lng, accuracyMeters, isApproximate };
}

/**
 * A chosen town overrides the device until the user asks for their location or the app restarts.
 * After that it remains the fallback for when there is no fix.
 */
export function createOriginService({ device, persistence }: CoreServices) {
  const state = createStore<OriginState>(() => ({ origin: null, status: 'searching' }));
  const townStore = persistence.createStore({
    name: 'chosenTown',
    scope: 'device',
    durability: 'bestEffort',
    schema: townOriginSchema.nullable(),
    initialValue: null,
  });
  let deviceOrigin: DeviceOrigin | null = null;
  let isTownPreferred = false;
  let pendingFix: Promise<void> | null = null;

  function updateState(status = state.getState().status): void {
    const origin = isTownPreferred || !deviceOrigin ? townStore.getValue() : deviceOrigin;
    const current = state.getState();
    if (origin !== current.origin || status !== current.status) state.setState({ origin, status });
  }

  function applyResult(result: LocationResult): void {
    if (result.status === 'found') {
      const isInState = isInsideBoundary(result.fix, stateBoundary);
      deviceOrigin = isInState ? convertToOrigin(result.fix, deviceOrigin) : null;
      return updateState(isInState ? 'found' : 'outsideState');
    }
    if (result.status !== 'timeout') deviceOrigin = null;
    if (result.status !== 'denied') return updateState(result.status);
    const { status } = state.getState();
    updateState(status === 'denied' || status === 'blocked' ? status : 'notGranted');
  }

  /** Takes a new fix if the user has already allowed it. Never prompts and never rejects. */
  function refreshFix(): Promise<void> {
    pendingFix ??= device.location.getCurrentFix(FIX_OPTIONS).then(result => {
      pendingFix = null;
      applyResult(result);
    });
    return pendingFix;
  }

  /** Shows the system prompt if needed. Call it only from a control that has given the reason. */
  async function requestLocation(): Promise<void> {
    isTownPreferred = false;
    const permission = await device.location.requestPermission();
    if (permission !== 'granted') {
      deviceOrigin = null;
      return updateState(permission);
    }
    updateState('searching');
    await refreshFix();
  }

  async function chooseTown({ name, lat, lng }: Town): Promise<void> {
    isTownPreferred = true;
    await townStore.update(() => ({ source: 'town', name, lat, lng }));
  }

  async function eraseTown(): Promise<void> {
    isTownPreferred = false;
    await townStore.update(() => null);
  }

  function start(): Unsubscribe {
    updateState();
    return townStore.state.subscribe(() => updateState());
  }

  return { state, refreshFix, requestLocation, chooseTown, eraseTown, start };
}
