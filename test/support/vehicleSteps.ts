import type { Page } from '@playwright/test';
import type { AppDriver } from './createAppDriver';

const boatFields = {
  Make: 'Lund',
  Model: 'Fury',
  Year: '2019',
  'Hull number': 'tst-12345 a919',
  'Length in feet': '16',
};

/** From Home. */
export async function openVehicles(app: AppDriver) {
  await app.pressButton(/^Ride & Boat/);
  await app.pressButton(/^Boats, snowmobiles and ATVs/);
}

/** Types a valid boat. `overrides` are keyed by field label. */
export async function fillVehicleForm(page: Page, overrides: Partial<typeof boatFields> = {}) {
  for (const [name, text] of Object.entries({ ...boatFields, ...overrides })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
