import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './createAppDriver';

/** Opens Place detail for the best match of the map's search. */
export async function openPlaceByName(page: Page, app: AppDriver, name: string) {
  await app.openTab('Map');
  await page.getByRole('searchbox', { name: 'Search towns and places' }).fill(name);
  const results = page.getByRole('region', { name: 'Search results' });
  await results.getByRole('button', { name }).first().click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

export function searchLaws(page: Page, query: string) {
  return page.getByRole('searchbox', { name: 'Search laws or a water' }).fill(query);
}

/** Reconnecting starts a sync. It repeats because a sync may join a download that predates it. */
export async function synchronizeUntilVisible(app: AppDriver, text: string) {
  await expect(async () => {
    await app.goOffline();
    await app.goOnline();
    await expect(app.getText(text)).toBeVisible({ timeout: 2000 });
  }).toPass();
}
