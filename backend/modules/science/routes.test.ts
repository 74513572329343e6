import { expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import {
  buildObservation,
  heron,
  insertProject,
  loon,
  moose,
} from '../../../test/factories/science';
import { test } from '../../../test/support/backendTest';

test('GET /taxa lists the species by name', async ({ backend }) => {
  await insertProject(backend.context);
  expect((await backend.sendRequest('GET /taxa')).body).toEqual([loon, heron, moose]);
});

test('GET /taxa answers 304 while the list is unchanged', async ({ backend }) => {
  const headers = { 'if-none-match': (await backend.sendRequest('GET /taxa')).headers.etag };
  expect((await backend.sendRequest('GET /taxa', { headers })).status).toBe(304);
});

test('joining twice gives one membership', async ({ backend }) => {
  const { token } = await insertAccount(backend.context);
  const { id } = await insertProject(backend.context);
  await backend.sendRequest(`PUT /memberships/${id}`, { token });
  expect((await backend.sendRequest(`PUT /memberships/${id}`, { token })).status).toBe(200);
  expect((await backend.sendRequest('GET /memberships', { token })).body).toEqual([
    { projectId: id },
  ]);
});

test('a closed project cannot be joined', async ({ backend }) => {
  const { token } = await insertAccount(backend.context);
  const { id } = await insertProject(backend.context, { active: false });
  const reply = await backend.sendRequest(`PUT /memberships/${id}`, { token });
  expect(reply.body.code).toBe('project_closed');
});

test('leaving a project keeps its observations', async ({ backend }) => {
  const { token } = await insertAccount(backend.context);
  const { id } = await insertProject(backend.context);
  await backend.sendRequest(`PUT /memberships/${id}`, { token });
  await backend.sendRequest('POST /observations', { token, body: buildObservation() });
  await backend.sendRequest(`DELETE /memberships/${id}`, { token });
  expect((await backend.sendRequest('GET /memberships', { token })).body).toEqual([]);
  expect((await backend.sendRequest('GET /observations', { token })).body).toHaveLength(1);
});

test('GET /observations lists only the caller’s observations', async ({ backend }) => {
  await insertProject(backend.context);
  const { token } = await insertAccount(backend.context);
  const otherAccount = await insertAccount(backend.context);
  const reply = await backend.sendRequest('POST /observations', {
    token,
    body: buildObservation(),
  });
  await backend.sendRequest('POST /observations', {
    token: otherAccount.token,
    body: buildObservation(),
  });
  expect((await backend.sendRequest('GET /observations', { token })).body).toEqual([reply.body]);
});
