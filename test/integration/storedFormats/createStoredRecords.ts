import { TEST_PASSWORD } from '../../../dev/sample/testLogins';
import { towns } from '../../../region/towns';
import { createServices } from '../../../src/services/createServices';
import { buildProfile } from '../../factories/accounts';
import { buildRegistrationRequest, insertCourse } from '../../factories/courses';
import { insertLawSection } from '../../factories/laws';
import { AUGUSTA, buildRiverGeometry, insertPlace } from '../../factories/places';
import { insertProject } from '../../factories/science';
import { insertLicense, insertProduct } from '../../factories/store';
import { HUNT_MORNING, springPermit } from '../../factories/tags';
import { insertVehicle } from '../../factories/vehicles';
import { createFieldPhone } from '../../support/createFieldPhone';
import { createPurchaseDriver } from '../../support/createPurchaseDriver';
import type { TestBackend } from '../../support/startTestBackend';

const login = { email: 'stored@test.example', password: TEST_PASSWORD };

async function createServerRecords(backend: TestBackend) {
  const { context, sendRequest } = backend;
  const place = await insertPlace(context, {
    geometry: buildRiverGeometry(AUGUSTA),
    stockings: [{}],
  });
  await insertLawSection(context, { placeIds: [place.id] });

  const { token } = (await sendRequest('POST /auth/signup', { body: login })).body;
  const user = (await sendRequest('PUT /me', { token, body: buildProfile() })).body;
  const account = await backend.server.findAccount(token);
  const permit = await insertLicense(context, account, { ...springPermit, harvestLimit: 3 });
  await insertVehicle(context, account, { expires: '2027-06-01' });
  await sendRequest('POST /registrations', {
    token,
    body: buildRegistrationRequest(await insertCourse(context)),
  });
  const project = await insertProject(context);
  await sendRequest(`PUT /memberships/${project.id}`, { token });

  const line = { productId: (await insertProduct(context)).id };
  const buyer = createPurchaseDriver(backend, { token });
  const pendingOrder = await buyer.placeOrder(line);
  await buyer.purchaseLines(line);
  return {
    token,
    user,
    place,
    permit,
    project,
    openOrder: { id: pendingOrder.id, lines: [line], isPlaced: true },
  };
}

/** Leaves one tag and one observation sent, and one of each queued. */
async function submitFieldRecords(backend: TestBackend, { token, user, permit }) {
  const phone = await createFieldPhone(backend.url);
  await phone.session.signIn({ token, user });
  await Promise.all([phone.licenses.refresh(), phone.field.projects.refresh()]);
  for (const isOnline of [true, false]) {
    phone.setOnline(isOnline);
    await phone.submitTag({ licenseId: permit.id });
    await phone.submitObservation({ photoCount: 1 });
    await phone.waitUntilIdle();
  }
  phone.kill();
  phone.setOnline(true);
  return phone.device;
}

/** Fills the database and a phone with a record of each kind. */
export async function createStoredRecords(backend: TestBackend) {
  backend.setTime(HUNT_MORNING);
  const records = await createServerRecords(backend);
  const device = await submitFieldRecords(backend, records);

  backend.faultProxy.setFault({ kind: 'fail', requestPattern: '^(POST|PUT)' });
  const services = createServices(device);
  const { places, savedWaters, store, field } = services;
  const stopServices = await services.start();
  await services.triggerSync();
  await Promise.all([
    store.products.refresh(),
    store.orders.refresh(),
    store.cart.addProducts([records.openOrder.lines[0].productId]),
    store.orderTracker.saveOpenOrder(records.openOrder),
    savedWaters.saveWater(records.place),
    places.origin.chooseTown(towns[0]),
    places.mapChoices.update(choices => ({ ...choices, radiusKm: 10 })),
    field.tagging.drafts.updateDraft(field.tagging.openDraft().id, { sexAge: 'adult_male' }),
    field.observing.drafts.updateDraft(field.observing.openDraft(records.project.id).id, {
      notes: 'Unfinished',
    }),
  ]);
  stopServices();
  return { device, login, token: records.token };
}
