import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import axios from 'axios';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startMemoryServer } from '../../../dev/memoryServer/startMemoryServer';
import { buildUser } from '../../factories/accounts';
import { buildProject, loon } from '../../factories/science';
import { buildLicense } from '../../factories/store';
import { HUNT_MORNING, springPermit } from '../../factories/tags';
import { createFieldPhone } from '../../support/createFieldPhone';

const SEQUENCE_COUNT = 1000;
const permitTemplate = buildLicense(springPermit);

/** Calls the server in process. Each POST takes the next of `faults`. */
function createFaultyHttp(server, faults: string[]) {
  async function sendRequest(config) {
    const { method, url, headers, data } = config;
    // Failing every download proves that the outbox needs no list to settle a record.
    const fault = method === 'post' ? faults.shift() : 'status500';
    if (fault === 'status500') return { status: 500, data: '', headers: {}, config };
    const reply = await server.inject({ method, url, headers: headers.toJSON(), body: data });
    if (fault === 'lostReply') throw new Error('The reply was lost');
    return { status: reply.statusCode, data: reply.body, headers: {}, config };
  }
  return axios.create({ adapter: sendRequest });
}

/** A new user and phone. The phone believes in one tag more than the server allows. */
async function createScenario({ server, records }) {
  const user = buildUser();
  const permit = { ...permitTemplate, id: randomUUID(), userId: user.id };
  const project = buildProject();
  records.tags.clear();
  records.observations.clear();
  records.licenses.set(permit.id, { ...permit, harvestLimit: 2 });
  records.projects.set(project.id, project);

  const faults = [];
  const submittedBodies = [];
  const phone = await createFieldPhone('', { http: createFaultyHttp(server, faults) });
  const recordSubmission = ({ body }) => body && submittedBodies.push(body);
  const actions = {
    submitTag: () => phone.submitTag({ licenseId: permit.id }).then(recordSubmission),
    submitObservation: () => phone.submitObservation().then(recordSubmission),
    goOffline: () => phone.setOnline(false),
    goOnline: () => phone.setOnline(true),
    loseReply: () => faults.push('lostReply'),
    answer500: () => faults.push(...Array(4).fill('status500')),
    answer401: () => records.userIdsByToken.clear(),
    sendNow: () => phone.field.sender.sendNow(),
    advanceClock: () => vi.advanceTimersByTimeAsync(60_000),
    async restart() {
      await phone.restart();
      await phone.field.projects.cache.waitUntilLoaded();
    },
    signIn() {
      const token = randomUUID();
      records.userIdsByToken.set(token, user.id);
      return phone.session.signIn({ user, token });
    },
  };
  await actions.signIn();
  await phone.licenses.updateData(() => [{ ...permit, harvestLimit: 3 }]);
  await phone.field.projects.updateData(() => [project]);
  return { phone, project, faults, actions, submittedBodies };
}

/** Without `yields`, the next action interrupts whatever request is in flight. */
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'submitTag',
    'submitObservation',
    'goOffline',
    'goOnline',
    'loseReply',
    'answer500',
    'answer401',
    'signIn',
    'sendNow',
    'advanceClock',
    'restart',
  ),
  yields: fc.boolean(),
});

/** Ends every fault, then lets the outbox finish. */
async function recoverFromFaults({ phone, faults, actions }) {
  faults.length = 0;
  await phone.waitUntilIdle();
  await actions.signIn();
  await phone.waitUntilIdle();
  actions.goOnline();
  await phone.field.sender.sendNow();
}

test(
  'every record ends on the server exactly once, or shows as rejected or failed',
  { timeout: 240_000 },
  async () => {
    const memoryServer = await startMemoryServer(() => new Date(HUNT_MORNING));
    onTestFinished(memoryServer.stop);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const { records } = memoryServer;
    records.taxa.set(loon.id, loon);
    const seenOutcomes = new Set();

    async function checkSequence(steps) {
      const scenario = await createScenario(memoryServer);
      const { phone, project, actions, submittedBodies } = scenario;
      for (const { action, yields } of steps) {
        await actions[action]();
        if (yields) await yieldToEventLoop();
      }
      await recoverFromFaults(scenario);
      phone.kill();
      vi.clearAllTimers();

      const { outbox, tags, observations } = phone.field;
      const serverRecords = [...records.tags.values(), ...records.observations.values()];
      const phoneRecords = [...(tags.getData() ?? []), ...(observations.getData() ?? [])];
      for (const body of submittedBodies) {
        const hasSameId = ({ id }) => id === body.id;
        const outcome = outbox.findItem(body.id)?.status ?? 'sent';
        seenOutcomes.add(outcome);
        expect(outcome).toBeOneOf('licenseId' in body ? ['sent', 'rejected'] : ['sent', 'failed']);
        if (outcome === 'rejected') expect(serverRecords.filter(hasSameId)).toEqual([]);
        if (outcome === 'sent') {
          expect(serverRecords.filter(hasSameId)).toMatchObject([body]);
          expect(phoneRecords.filter(hasSameId)).toEqual(serverRecords.filter(hasSameId));
        }
      }
      const submittedIds = submittedBodies.map(({ id }) => id);
      expect(serverRecords.filter(({ id }) => !submittedIds.includes(id))).toEqual([]);
      expect(project.observationCount).toBe(records.observations.size);
    }

    const sequences = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' });
    await fc.assert(fc.asyncProperty(sequences, checkSequence), { numRuns: SEQUENCE_COUNT });
    expect(seenOutcomes).toEqual(new Set(['sent', 'rejected', 'failed']));
  },
);
