import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './createAppDriver';
import { submitTag } from './fieldFlows';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function submitSignIn(app: AppDriver, page: Page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await app.pressButton('Sign in');
}

/** Leaves a tag in the outbox, and the app on Home. The server must be failing `POST /tags`. */
export async function queueUnsentTag(app: AppDriver, page: Page) {
  const attempt = page.waitForResponse(response => response.request().method() === 'POST');
  await submitTag(app, page);
  expect((await attempt).ok()).toBe(false);
  await app.restart();
}
