import { expect, type Page } from '@playwright/test';
import { insertAccount } from '../factories/accounts';
import { insertLicense } from '../factories/store';
import { HUNT_MORNING, springPermit } from '../factories/tags';
import type { AppDriver } from './createAppDriver';

export async function openAsHunter(
  app,
  backend,
  { permit: permitOverrides = {}, time = HUNT_MORNING, ...device } = {},
) {
  backend.setTime(time);
  const account = await insertAccount(backend.context);
  const permit = await insertLicense(backend.context, account, {
    ...springPermit,
    ...permitOverrides,
  });
  await app.open({ session: account, time, ...device });
  await expect(app.getText(/^Tag a turkey$/)).toBeVisible();
  return { account, permit };
}

export async function reviewAndSubmit(app) {
  await app.pressButton('Review tag');
  await app.pressButton('Submit tag');
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
}

/** From Home to the tag's own screen. */
export async function submitTag(app: AppDriver, page: Page, birdName = 'Tom') {
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, birdName);
  await app.pressButton('Review tag');
  await app.pressButton('Submit tag');
}

export async function chooseBird(page: Page, birdName: string) {
  await page.getByRole('radio', { name: birdName }).click();
}

export async function dropPinOnTown(app: AppDriver, page: Page, townName: string) {
  await app.pressButton('Drop a pin');
  await page.getByRole('searchbox', { name: 'Jump to a town' }).fill(townName);
  await page.getByRole('button', { name: townName }).first().click();
  await app.pressButton('Use this spot');
}

export async function openMyHarvests(app: AppDriver) {
  await app.pressButton(/^Hunt\b/);
  await app.pressButton(/^My harvests/);
}

export async function openProjects(app: AppDriver) {
  await app.pressButton(/^Community Science/);
  await app.pressButton(/^Science projects/);
}

export async function openMyObservations(app: AppDriver) {
  await app.pressButton(/^Community Science/);
  await app.pressButton(/^My observations/);
}

export async function chooseSpecies(app: AppDriver, page: Page, query: string, name: RegExp) {
  await app.pressButton(/^Species:/);
  await page.getByRole('searchbox', { name: 'Common or scientific name' }).fill(query);
  await page.getByRole('button', { name }).click();
}

export async function choosePhotos(app: AppDriver, page: Page, images: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Choose photos');
  const files = images.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

export async function returnToForeground(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Each return to the foreground is one retry. The backoff timer may supply some of them. */
export async function exhaustRetries(app: AppDriver, page: Page) {
  await expect(async () => {
    await returnToForeground(page);
    expect(await app.getText(/^Failed$/).count()).toBe(1);
  }).toPass({ intervals: [100] });
}
