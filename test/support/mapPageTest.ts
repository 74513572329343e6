import { pathToFileURL } from 'node:url';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { AppMessage, MapPin, MapState } from '../../map/protocol';
import { createMapSettings } from '../../src/components/mapCanvas/createMapSettings';
import { AUGUSTA } from '../factories/places';

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function buildPin(overrides: Partial<MapPin> = {}): MapPin {
  const name = overrides.name ?? 'Mill Pond';
  const defaults = { geometry: null, freshness: null, hasSpecialLaw: false };
  return { id: name, type: 'stocked_water', name, ...AUGUSTA, ...defaults, ...overrides };
}

/** Plays the phone's web view: it opens the built page from file:// and exchanges its messages. */
function createMapDriver(page: Page) {
  const messages = [];
  const getMessages = (type: string) => messages.filter(message => message.type === type);

  async function sendMessage(message: AppMessage, target: 'window' | 'document' = 'window') {
    await page.evaluate(
      ([data, name]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
      [JSON.stringify(message), target],
    );
    await page.locator('#map[aria-busy="false"]').waitFor();
  }

  async function open({ center = AUGUSTA, zoom = 11, ...overrides }: Partial<MapState> = {}) {
    await page.exposeFunction('postToHost', json => messages.push(JSON.parse(json)));
    await page.addInitScript('window.ReactNativeWebView = { postMessage: window.postToHost }');
    await page.goto(pathToFileURL('out/assets/map/index.html').href);
    await expect.poll(() => getMessages('ready')).toHaveLength(1);
    const defaults = {
      pins: [],
      selectedPinId: null,
      userFix: null,
      ring: null,
      controlSize: null,
    };
    await sendMessage({
      type: 'initialize',
      settings: createMapSettings(),
      state: { ...defaults, insets: NO_INSETS, isInteractive: true, ...overrides },
      camera: { type: 'center', center, zoom },
    });
  }

  return {
    open,
    sendMessage,
    getMessages,
    getView: () => getMessages('viewChange').at(-1)?.view,
    getPressedIds: () => getMessages('pinPress').map(message => message.id),
    getPin: (name: string) => page.getByRole('button', { name, exact: true }),
    getBoxes: (selector: string) =>
      page.$$eval(selector, elements =>
        elements.map(element => element.getBoundingClientRect().toJSON()),
      ),
  };
}

/** Tests the map page alone. A console message or an uncaught error fails the test. */
export const test = baseTest.extend<{ map: ReturnType<typeof createMapDriver> }>({
  map: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => problems.push(message.text()));
    await provide(createMapDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
