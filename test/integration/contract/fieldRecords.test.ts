import { expect } from 'vitest';
import {
  buildObservation,
  buildProject,
  heron,
  insertProject,
  loon,
  moose,
} from '../../factories/science';
import { buildLicense, insertLicense } from '../../factories/store';
import { buildTag, CONWAY_NEW_HAMPSHIRE, HUNT_MORNING, springPermit } from '../../factories/tags';
import { describeContract } from '../../support/describeContract';

/** Gives `account` a one-bird permit on either server, and returns a tag for it. */
async function prepareTag({ context, records }, account) {
  const permit = buildLicense({ ...springPermit, harvestLimit: 1, userId: account.userId });
  if (context) await insertLicense(context, account, permit);
  else records.licenses.set(permit.id, permit);
  return buildTag({ licenseId: permit.id });
}

async function addProject({ context, records }, overrides = {}) {
  if (context) return insertProject(context, overrides);
  const project = buildProject(overrides);
  records.projects.set(project.id, { ...project });
  for (const taxon of [loon, heron, moose]) records.taxa.set(taxon.id, taxon);
  return project;
}

const postTag = (server, { token }, body) => server.sendRequest('POST /tags', { token, body });
const postObservation = (server, { token }, body) =>
  server.sendRequest('POST /observations', { token, body });

describeContract(
  'POST /tags',
  test => {
    test('confirms a tag with a number', async ({ server, account }) => {
      const { weightLb, ...body } = await prepareTag(server, account);
      expect((await postTag(server, account, body)).body).toEqual({
        ...body,
        weightLb: null,
        userId: account.userId,
        status: 'confirmed',
        confirmation: expect.stringMatching(/^\w{4}-\w{4}$/),
      });
    });

    test('answers a replay with the same tag', async ({ server, account }) => {
      const body = await prepareTag(server, account);
      const firstReply = await postTag(server, account, body);
      expect(await postTag(server, account, body)).toMatchObject({
        status: 200,
        body: firstReply.body,
      });
    });

    test('refuses the same id with another body', async ({ server, account }) => {
      const body = await prepareTag(server, account);
      await postTag(server, account, body);
      expect((await postTag(server, account, { ...body, sexAge: 'female' })).status).toBe(409);
    });

    test('refuses a tag past the limit', async ({ server, account }) => {
      const body = await prepareTag(server, account);
      await postTag(server, account, body);
      const reply = await postTag(server, account, buildTag({ licenseId: body.licenseId }));
      expect(reply).toMatchObject({ status: 422, body: { code: 'tag_limit_reached' } });
    });

    test('refuses another hunter’s permit', async ({ server, account, signUp }) => {
      const reply = await postTag(server, await signUp(), await prepareTag(server, account));
      expect(reply.body.code).toBe('tag_permit_unknown');
    });

    test.for([
      [CONWAY_NEW_HAMPSHIRE, 'This place is outside Maine.'],
      [{ takenAt: '2027-05-05T10:00:00Z' }, 'This time is in the future.'],
      [{ takenAt: '2027-04-30T10:00:00Z' }, 'from May 1, 2027 through Jun 5, 2027'],
      [{ weightLb: 210 }, 'Enter a weight from 1 to 50 pounds'],
    ])('gives the reason for refusing %j', async ([overrides, reason], { server, account }) => {
      const body = { ...(await prepareTag(server, account)), ...overrides };
      expect((await postTag(server, account, body)).body.message).toContain(reason);
    });
  },
  { time: HUNT_MORNING },
);

describeContract('community science', test => {
  test('lists projects without a token', async ({ server }) => {
    const project = await addProject(server);
    expect((await server.sendRequest('GET /projects')).body).toEqual([project]);
  });

  test('stores an observation under its taxon’s names', async ({ server, account }) => {
    await addProject(server);
    const { photoIds, ...body } = buildObservation();
    expect((await postObservation(server, account, body)).body).toEqual({
      ...body,
      userId: account.userId,
      taxonName: 'Common loon',
      scientificName: 'Gavia immer',
      photoIds: [],
      photoUris: [],
      syncState: 'sent',
    });
  });

  test('reads a null optional field as absent', async ({ server, account }) => {
    await addProject(server);
    const body = buildObservation({ notes: null, photoUris: null });
    expect((await postObservation(server, account, body)).body).toMatchObject({ notes: '' });
  });

  test('counts a replayed observation once', async ({ server, account }) => {
    await addProject(server);
    const body = buildObservation();
    await postObservation(server, account, body);
    expect((await postObservation(server, account, body)).status).toBe(200);
    expect((await server.sendRequest('GET /projects')).body).toMatchObject([
      { observationCount: 1 },
    ]);
  });

  test.for([
    [{ count: 0 }, {}, 'from 1 to 9,999'],
    [{ count: 10_000 }, {}, 'from 1 to 9,999'],
    [{ photoUris: Array(4).fill('file:///photo.jpg') }, {}, 'up to 3 photos'],
    [{ observedAt: '2999-01-01T00:00:00Z' }, {}, 'in the future'],
    [{ taxonId: moose.id }, {}, 'Lake Birds does not cover this species.'],
    [{ taxonId: 99 }, { taxonIds: [] }, 'not on the agency’s list'],
    [{}, { active: false }, 'not taking observations'],
  ])(
    'gives the reason for refusing %j in project %j',
    async ([overrides, projectOverrides, reason], { server, account }) => {
      await addProject(server, projectOverrides);
      const reply = await postObservation(server, account, buildObservation(overrides));
      expect(reply.body.message).toContain(reason);
    },
  );
});
