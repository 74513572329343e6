import { randomUUID } from 'node:crypto';
import { hashSecret } from '../../../backend/modules/accounts/secretHash';
import { storeCode } from '../../../backend/modules/accounts/verificationCodes';
import { buildProfile, insertAccount, insertCustomerRecord } from '../../factories/accounts';
import { buildRegistrationRequest, insertCourse } from '../../factories/courses';
import { AUGUSTA, insertPlace } from '../../factories/places';
import { buildImage, buildObservation, insertProject } from '../../factories/science';
import { insertLicense, insertProduct, turkeyPermit } from '../../factories/store';
import { buildTag } from '../../factories/tags';
import {
  boatRegistrationProduct,
  buildVehicleDetails,
  insertVehicle,
} from '../../factories/vehicles';
import type { TestBackend } from '../../support/startTestBackend';
import { sendOperation } from './sendOperation';

/** Serves as both the password and the verification code. */
const SECRET = '1234567890';
const secretHash = await hashSecret(SECRET);
const photo = await buildImage().jpeg().toBuffer();

/** The request of an operation on the record that `creatingOperation` creates. */
function createRecordRequestBuilder(creatingOperation: string) {
  return async ({ sendValid }) => {
    const { request, response } = await sendValid(creatingOperation);
    return { params: request.params ?? { id: response.body.id } };
  };
}

function storeSecretAsCode({ context, account }, purpose: string, customerRecordId = null) {
  return storeCode(context, {
    userId: account.userId,
    purpose,
    codeHash: secretHash,
    customerRecordId,
  });
}

/** Each builder inserts what its request needs. An operation without input needs no builder. */
const requestBuilders = {
  'GET /places': async ({ context }) => {
    await insertPlace(context);
    return { query: { ...AUGUSTA, radius: 25, types: 'stocked_water' } };
  },

  'POST /auth/signup': ({ email }) => ({
    body: { id: randomUUID(), email: `new-${email}`, password: SECRET },
  }),
  'POST /auth/login': ({ email }) => ({ body: { email, password: SECRET } }),
  'POST /auth/password-reset/code': ({ email }) => ({ body: { email } }),
  'POST /auth/password-reset': async fixture => {
    await storeSecretAsCode(fixture, 'password_reset');
    return { body: { email: fixture.email, code: SECRET, password: SECRET } };
  },
  'PUT /me': () => ({ body: buildProfile() }),
  'DELETE /me': () => ({ body: { id: randomUUID(), password: SECRET } }),
  'GET /account-deletions/{id}': () => ({ params: { id: randomUUID() } }),
  'POST /me/customer-link/code': async ({ context }) => {
    const { customerId, surname, dob } = await insertCustomerRecord(context, {
      customerId: randomUUID(),
    });
    return { body: { customerId, surname, dob } };
  },
  'POST /me/customer-link': async fixture => {
    const record = await insertCustomerRecord(fixture.context, { customerId: randomUUID() });
    await storeSecretAsCode(fixture, 'customer_link', record.id);
    return { body: { code: SECRET } };
  },

  'POST /orders': async ({ context, account }) => {
    const license = await insertProduct(context);
    const registration = await insertProduct(context, boatRegistrationProduct);
    const vehicle = await insertVehicle(context, account);
    const lines = [
      { productId: license.id },
      { productId: registration.id, vehicleId: vehicle.id },
    ];
    return { body: { id: randomUUID(), lines } };
  },
  'GET /orders/{id}': createRecordRequestBuilder('POST /orders'),
  'POST /orders/{id}/cancel': createRecordRequestBuilder('POST /orders'),
  'POST /payments/notice': async ({ sendValid }) => {
    const { id, total } = (await sendValid('POST /orders')).response.body;
    return { body: { orderId: id, paymentRef: id, amount: total, result: 'paid' } };
  },

  'POST /vehicles': () => ({ body: { id: randomUUID(), ...buildVehicleDetails() } }),
  'PUT /vehicles/{id}': async ({ context, account }) => {
    const { id } = await insertVehicle(context, account);
    return { params: { id }, body: buildVehicleDetails() };
  },
  'DELETE /vehicles/{id}': createRecordRequestBuilder('POST /vehicles'),

  'POST /tags': async ({ context, account }) => {
    const permit = await insertLicense(context, account, turkeyPermit);
    const takenAt = context.getCurrentTime().toISOString();
    return { body: buildTag({ licenseId: permit.id, takenAt, weightLb: 18 }) };
  },

  'POST /registrations': async ({ context }) => ({
    body: buildRegistrationRequest(await insertCourse(context), { requiresSeat: true }),
  }),
  'DELETE /registrations/{id}': createRecordRequestBuilder('POST /registrations'),

  'PUT /memberships/{projectId}': async ({ context }) => {
    const project = await insertProject(context, { id: randomUUID() });
    return { params: { projectId: project.id } };
  },
  'DELETE /memberships/{projectId}': createRecordRequestBuilder('PUT /memberships/{projectId}'),
  'PUT /photos/{id}': () => ({ params: { id: randomUUID() }, photo }),
  'GET /photos/{id}': createRecordRequestBuilder('PUT /photos/{id}'),
  'GET /photos/{id}/thumbnail': createRecordRequestBuilder('PUT /photos/{id}'),
  'POST /observations': async ({ sendValid }) => {
    const { projectId } = (await sendValid('PUT /memberships/{projectId}')).request.params;
    const photoId = (await sendValid('PUT /photos/{id}')).request.params.id;
    return { body: buildObservation({ projectId, photoIds: [photoId] }) };
  },
};

/** A request from a new account that `operation` accepts. */
export async function buildValidRequest(backend: TestBackend, operation: string) {
  const { context, db } = backend;
  const account = await insertAccount(context);
  await db
    .updateTable('users')
    .set({ passwordHash: secretHash })
    .where('id', '=', account.userId)
    .execute();

  async function buildRequest(name: string) {
    const fixture = { context, account, email: account.user.email, sendValid };
    return { token: account.token, ...(await requestBuilders[name]?.(fixture)) };
  }

  async function sendValid(name: string) {
    const request = await buildRequest(name);
    return { request, response: await sendOperation(backend, name, request) };
  }

  return buildRequest(operation);
}
