import { expect, type Page } from '@playwright/test';
import { AUGUSTA, insertPlace, offsetNorth } from '../factories/places';
import { test as browserTest } from './browserTest';
import type { AppDriver } from './createAppDriver';
import type { TestBackend } from './startTestBackend';

/** The name of a row or a tray card holds a distance and a direction. */
const PLACE_ROW_NAME = /, [\d.]+ k?m [NSEW]+,/;

function createMapDriver(page: Page, app: AppDriver, backend: TestBackend) {
  const mapPage = page.frameLocator('iframe[title="Map"]');
  const rows = page.getByRole('button', { name: PLACE_ROW_NAME });

  async function getRowNames() {
    const labels = await rows.evaluateAll(elements => elements.map(element => element.ariaLabel));
    return labels.map(label => label.split(', ')[0]);
  }

  return {
    rows,
    searchBox: page.getByRole('searchbox', { name: 'Search towns and places' }),
    getPin: (name: string) => mapPage.getByRole('button', { name, exact: true }),
    expectRowNames: (names: string[]) => expect.poll(getRowNames).toEqual(names),

    /** A stocked water due north of Augusta. */
    insertWater: (name: string, distanceKm: number, overrides = {}) =>
      insertPlace(backend.context, {
        name,
        ...offsetNorth(AUGUSTA, distanceKm),
        stockings: [{}],
        ...overrides,
      }),

    /** A fresh install in mid-January, on the Map tab. */
    async open(options = {}) {
      await app.open({ time: '2027-01-15T15:00:00Z', ...options });
      await app.openTab('Map');
    },

    async chooseRadius(label: string) {
      await app.pressButton(/^Radius/);
      await page.getByRole('radio', { name: label, exact: true }).click();
    },

    async toggleLayer(name: string) {
      await app.pressButton(/^Layers/);
      await page.getByRole('checkbox', { name }).click();
      await app.pressButton('Close');
    },
  };
}

/** The browser `test` with a `map` fixture that operates the Map tab. */
export const test = browserTest.extend<{ map: ReturnType<typeof createMapDriver> }>({
  map: ({ page, app, backend }, provide) => provide(createMapDriver(page, app, backend)),
});

export { expect };
