import { insertAccount } from '../factories/accounts';
import { fillFields, getField } from '../support/accountFlows';
import { expect, test } from '../support/browserTest';

const viewport = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;

test.use({ viewport });

test.beforeEach(async ({ app, backend }) => {
  await app.open({ session: await insertAccount(backend.context, { residency: null }) });
  await app.openTab('Account');
  await app.pressButton('Edit profile');
});

test('the error of an unanswered choice scrolls into view', async ({ app, page }) => {
  await app.pressButton('Save profile');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('an error that appears behind the footer scrolls into view', async ({ app, page }) => {
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  await fillFields(page, { 'Date of birth': '6/15/85' });

  await app.pressButton('Save profile');

  await expect(app.getText('Enter a real date')).toBeInViewport({ ratio: 1 });
});

test('the focused field stays in view when a keyboard shrinks the form', async ({ page }) => {
  await getField(page, 'Date of birth').click();

  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });

  await expect(getField(page, 'Date of birth')).toBeInViewport({ ratio: 1 });
});

test('a typed birth date is repeated with the name of its month', async ({ app, page }) => {
  await fillFields(page, { 'Date of birth': '05061985' });

  await expect(app.getText('May 6, 1985')).toBeVisible();
});
