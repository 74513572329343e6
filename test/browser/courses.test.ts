import { insertAccount } from '../factories/accounts';
import { buildRegistrationRequest, insertCourse } from '../factories/courses';
import { AUGUSTA, offsetNorth } from '../factories/places';
import { fillFields, getField } from '../support/accountFlows';
import { expect, test } from '../support/browserTest';

const NAME_LABEL = 'Participant’s full name';

async function openCourseList(app) {
  await app.pressButton(/^Hunt\b/);
  await app.pressButton(/^Safety courses/);
}

async function openCourse(app) {
  await openCourseList(app);
  await app.pressButton(/^Test hunter safety/);
}

async function openCourseSignedIn(app, backend, courseOverrides = {}) {
  await insertCourse(backend.context, courseOverrides);
  await app.open({ session: await insertAccount(backend.context) });
  await openCourse(app);
}

async function openMyRegistrations(app) {
  await app.openTab('Account');
  await app.pressButton(/^My registrations/);
}

test('acceptance 11: registering for a full course waitlists', async ({ app, backend, page }) => {
  await openCourseSignedIn(app, backend, { capacity: 20, seatsTaken: 20 });

  await app.pressButton('Join the waitlist');
  await expect(getField(page, NAME_LABEL)).toHaveValue('Test Resident');
  await app.pressButton('Join the waitlist');

  await expect(app.getText('Waitlisted')).toBeVisible();
  await expect(app.getText('No. 1 in line')).toBeVisible();
  expect(await backend.db.selectFrom('courseRegistrations').select('status').execute()).toEqual([
    { status: 'waitlisted' },
  ]);
});

test('losing the last seat during the form asks before waitlisting', async ({
  app,
  backend,
  page,
}) => {
  await openCourseSignedIn(app, backend, { capacity: 1 });
  await app.pressButton('Register');
  await expect(app.getText('This is the last seat')).toBeVisible();
  await page.route('**/registrations', async route => {
    const isWrite = route.request().method() === 'POST';
    if (isWrite) await backend.db.updateTable('courses').set({ seatsTaken: 1 }).execute();
    await route.continue();
  });

  await app.pressButton('Register');

  await expect(page.getByRole('alert')).toContainText('The last seat was just taken');
  await expect(page.getByRole('button', { name: 'Join the waitlist' })).toBeVisible();
});

test('a double tap on Register does not submit the prefilled form', async ({
  app,
  backend,
  page,
}) => {
  await page.clock.install();
  await openCourseSignedIn(app, backend);
  // With the timers paused, the two taps are a double tap at any machine speed.
  await page.clock.pauseAt(Date.now() + 10_000);
  const button = await page.getByRole('button', { name: 'Register' }).boundingBox();

  await page.mouse.dblclick(button.x + button.width / 2, button.y + button.height / 2);
  await page.clock.resume();
  await fillFields(page, { [NAME_LABEL]: 'Ada Test' });
  await app.pressButton('Register');

  await expect(app.getText('Ada Test has a seat')).toBeVisible();
});

test('the list sorts by date, or by distance', async ({ app, backend, page }) => {
  const start = '2098-01-01T14:00:00Z';
  await insertCourse(backend.context, { title: 'Test far', start, ...offsetNorth(AUGUSTA, 80) });
  await insertCourse(backend.context, { title: 'Test near', ...offsetNorth(AUGUSTA, 5) });
  await app.open();
  await openCourseList(app);
  const cards = page.getByRole('button', { name: /^Test / });
  await expect(cards).toHaveText([/Test far/, /Test near/]);

  await page.getByRole('radio', { name: 'Nearest' }).click();

  await expect(cards).toHaveText([/Test near.*5 km/, /Test far.*80 km/]);
});

test('Directions hands the venue to the maps app', async ({ app, backend }) => {
  await openCourseSignedIn(app, backend, { lat: 44.5678 });

  await app.pressButton('Directions');

  await expect.poll(async () => JSON.stringify(await app.getDeviceLog())).toContain('44.5678');
});

test('offline, a cached course shows and Register gives the reason', async ({
  app,
  backend,
  page,
}) => {
  await openCourseSignedIn(app, backend);
  await app.goOffline();
  await app.restart();

  await openCourse(app);

  await expect(page.getByRole('button', { name: 'Register' })).toBeDisabled();
  await expect(app.getText('Registering needs a connection.')).toBeVisible();
});

test.describe('My registrations', () => {
  test.beforeEach(async ({ app, backend }) => {
    const session = await insertAccount(backend.context);
    const body = buildRegistrationRequest(await insertCourse(backend.context));
    await backend.sendRequest('POST /registrations', { token: session.token, body });
    await app.open({ session });
    await openMyRegistrations(app);
    await expect(app.getText(/^Registered$/)).toBeVisible();
  });

  test('cancels after a confirmation', async ({ app }) => {
    await app.pressButton(/^Cancel Test hunter safety/);
    await app.pressButton('Yes, cancel');

    await expect(app.getText(/^Canceled$/)).toBeVisible();
  });

  test('offline, shows its cache time and cannot cancel', async ({ app, page }) => {
    await app.goOffline();
    await app.restart();

    await openMyRegistrations(app);

    await expect(app.getText(/^Updated .*\d:\d\d/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Cancel Test hunter safety/ })).toBeDisabled();
    await expect(app.getText('Canceling needs a connection.')).toBeVisible();
  });
});
