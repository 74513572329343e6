import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { vehicleRuleCases } from '../../factories/vehicleRuleCases';
import { buildVehicleDetails } from '../../factories/vehicles';
import { describeContract } from '../../support/describeContract';

function buildRequest({ token }, overrides = {}) {
  return { token, body: { id: randomUUID(), ...buildVehicleDetails(overrides) } };
}

describeContract(
  'POST /vehicles',
  test => {
    test('saves a draft with a normalized serial', async ({ sendRequest, account }) => {
      const request = buildRequest(account, { serial: 'abc-123 45' });
      const reply = await sendRequest('POST /vehicles', request);
      expect(reply.body).toMatchObject({ serial: 'ABC12345', status: 'draft', decal: null });
    });

    test('applies each rule at its edges', async ({ sendRequest, account }) => {
      for (const [field, value, isValid] of vehicleRuleCases) {
        const request = buildRequest(account, { [field]: value });
        const { status, body } = await sendRequest('POST /vehicles', request);
        expect([status, Object.keys(body.fields ?? {})], `${field} ${value}`).toEqual(
          isValid ? [200, []] : [422, [field]],
        );
      }
    });

    test('answers a replay with the same draft', async ({ sendRequest, account }) => {
      const request = buildRequest(account);
      const { body: draft } = await sendRequest('POST /vehicles', request);
      expect(await sendRequest('POST /vehicles', request)).toMatchObject({
        status: 200,
        body: draft,
      });
    });

    test('refuses a serial that the customer already has', async ({ sendRequest, account }) => {
      await sendRequest('POST /vehicles', buildRequest(account, { serial: 'ABC12345' }));
      const request = buildRequest(account, { serial: 'abc 12345' });
      const reply = await sendRequest('POST /vehicles', request);
      expect(reply.body.code).toBe('vehicle_serial_duplicate');
    });
  },
  { time: '2027-05-01T16:00:00Z' },
);
