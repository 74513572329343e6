import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { toCalendarDate } from '../../domain/dates/timestamp';
import { region } from '../../region/region';
import type { Device, Unsubscribe } from '../device/Device';
import { createSession } from '../stores/createSession';
import { createPersistence } from '../stores/persistence/createPersistence';
import { createApiClient } from './api/createApiClient';
import { combineSubscriptions } from './combineSubscriptions';
import { createMinuteClock } from './createMinuteClock';

export type CoreServices = ReturnType<typeof createCoreServices>;

/** What every feature's services are built on. */
export function createCoreServices(device: Device) {
  const persistence = createPersistence(device);
  const session = createSession(device.secrets, persistence);
  const connection = createStore(() => ({ isOnline: true }));
  const minuteClock = createMinuteClock(device);
  const syncListeners = new Set<() => unknown>();

  /** Resolves when every listener has finished. Each listener reports its own failure. */
  async function triggerSync(): Promise<void> {
    await Promise.allSettled([...syncListeners].map(async listener => listener()));
  }

  return {
    device,
    persistence,
    session,
    connection,
    minuteClock: minuteClock.state,
    api: createApiClient(device, session),
    toast: createStore<{ message: string | null }>(() => ({ message: null })),
    // A call is always attempted, because phones report offline while requests still succeed.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, gcTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),

    getToday: (): CalendarDate => toCalendarDate(device.getCurrentTime(), region.timeZone),

    triggerSync,

    /** `listener` runs at launch, on foreground, on reconnect and on sign-in. */
    subscribeToSync(listener: () => unknown): Unsubscribe {
      const subscription = () => listener();
      syncListeners.add(subscription);
      return () => syncListeners.delete(subscription);
    },

    /** Loads the stores and the session, then follows the device. */
    async start(): Promise<Unsubscribe> {
      await persistence.loadDeviceStores();
      await session.restore();
      return combineSubscriptions([
        minuteClock.start(),
        device.connection.subscribe(isOnline => connection.setState({ isOnline })),
        connection.subscribe((current, previous) => {
          if (current.isOnline && !previous.isOnline) void triggerSync();
        }),
        device.lifecycle.subscribe(isForeground => {
          if (isForeground) void triggerSync();
        }),
        session.state.subscribe((current, previous) => {
          if (current.token && current.token !== previous.token) void triggerSync();
        }),
      ]);
    },
  };
}
