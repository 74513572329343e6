import type { Page } from '@playwright/test';
import type { User } from '../../domain/accounts/user';
import type { DeviceSettings } from '../../dev/web/device/deviceSettings';
import type { TestBackend } from './startTestBackend';

export type AppDriver = ReturnType<typeof createAppDriver>;

interface OpenOptions extends Partial<DeviceSettings> {
  /** Starts signed in. `insertAccount` and `POST /auth/login` both return this shape. */
  session?: { token: string; user: User };
  /** Sets the phone's and the server's clock to this ISO instant. */
  time?: string;
}

/** Operates the simulated phone in `page`. */
export function createAppDriver(page: Page, backend: TestBackend, previewUrl: string) {
  async function setDevice(settings: Partial<DeviceSettings>) {
    await page.evaluate(value => window.preview.deviceSettings.setState(value), settings);
  }

  async function setTime(instant: string) {
    backend.setTime(instant);
    await setDevice({ clockOffsetMs: Date.parse(instant) - Date.now() });
  }

  /** A cold start: memory is lost and storage stays. */
  async function restart() {
    await page.goto(`${previewUrl}?view=app`);
    await page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'attached' });
  }

  /** The first launch after a fresh install. */
  async function open({ session, time, ...settings }: OpenOptions = {}) {
    await page.goto(`${previewUrl}?view=none`);
    await page.waitForFunction(() => window.preview);
    await setDevice(settings);
    if (time) await setTime(time);
    if (session) {
      const { token, user } = session;
      await page.evaluate(value => window.preview.storeSession(value), { token, user });
    }
    await restart();
  }

  return {
    open,
    restart,
    setDevice,
    setTime,
    goOffline: () => setDevice({ isOffline: true }),
    goOnline: () => setDevice({ isOffline: false }),
    openTab: (name: string) => page.getByRole('tab', { name, exact: true }).click(),
    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
    /** Inactive screens stay in the DOM, so only visible text counts. */
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    /** The notifications, links and shares that the app has handed to the phone. */
    getDeviceLog: () => page.evaluate(() => window.preview.deviceLog.getState()),
  };
}
