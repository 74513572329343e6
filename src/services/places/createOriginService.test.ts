import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { AUGUSTA, GREENVILLE, offsetNorth } from '../../../test/factories/places';
import { createFakeDevice } from '../../../test/support/createFakeDevice';
import { createCoreServices } from '../createCoreServices';
import { createOriginService } from './createOriginService';

const town = { name: 'Greenville', ...GREENVILLE };

let device;

function setFix(position, accuracyMeters = 8) {
  const fix = { ...position, accuracyMeters, timestamp: Date.now() };
  device.location.getCurrentFix.mockResolvedValue({ status: 'found', fix });
}

const setFixFailure = status => device.location.getCurrentFix.mockResolvedValue({ status });

beforeEach(() => {
  const location = { requestPermission: vi.fn(async () => 'granted'), getCurrentFix: vi.fn() };
  device = createFakeDevice('', { location });
  setFix(AUGUSTA);
});

async function launchService() {
  const core = createCoreServices(device);
  const service = createOriginService(core);
  onTestFinished(await core.start());
  onTestFinished(service.start());
  await service.refreshFix();
  return service;
}

test('uses a position that is already allowed, without a prompt', async () => {
  const { state } = await launchService();

  expect(state.getState()).toMatchObject({ status: 'found', origin: AUGUSTA });
  expect(device.location.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'notGranted'],
  ['disabled', 'disabled'],
  ['timeout', 'timeout'],
])('reports a silent fix that ends in "%s" as "%s"', async (fixStatus, expectedStatus) => {
  setFixFailure(fixStatus);

  const { state } = await launchService();

  expect(state.getState()).toEqual({ origin: null, status: expectedStatus });
});

test('keeps the status "blocked" through later silent fixes', async () => {
  setFixFailure('denied');
  device.location.requestPermission.mockResolvedValue('blocked');
  const service = await launchService();

  await service.requestLocation();
  await service.refreshFix();

  expect(service.state.getState().status).toBe('blocked');
});

test('has no origin outside the state', async () => {
  setFix({ lat: 42.36, lng: -71.06 });

  const { state } = await launchService();

  expect(state.getState()).toEqual({ origin: null, status: 'outsideState' });
});

test('marks a coarse fix as approximate', async () => {
  setFix(AUGUSTA, 3000);

  expect((await launchService()).state.getState().origin.isApproximate).toBe(true);
});

describe('after a first fix', () => {
  test('ignores a change of a few meters', async () => {
    const service = await launchService();
    setFix(offsetNorth(AUGUSTA, 0.005));

    await service.refreshFix();

    expect(service.state.getState().origin).toMatchObject(AUGUSTA);
  });

  test('keeps that fix when the next one times out', async () => {
    const service = await launchService();
    setFixFailure('timeout');

    await service.refreshFix();

    expect(service.state.getState()).toMatchObject({ origin: AUGUSTA, status: 'timeout' });
  });

  test('drops that fix when the permission is withdrawn', async () => {
    const service = await launchService();
    setFixFailure('denied');

    await service.refreshFix();

    expect(service.state.getState().origin).toBeNull();
  });
});

describe('a chosen town', () => {
  test('overrides later fixes', async () => {
    const service = await launchService();

    await service.chooseTown(town);
    await service.refreshFix();

    expect(service.state.getState().origin).toMatchObject(town);
  });

  test('yields when the user asks for their location', async () => {
    const service = await launchService();
    await service.chooseTown(town);

    await service.requestLocation();

    expect(service.state.getState().origin).toMatchObject(AUGUSTA);
  });

  test('yields to a fix after a restart', async () => {
    await (await launchService()).chooseTown(town);

    expect((await launchService()).state.getState().origin).toMatchObject(AUGUSTA);
  });

  test('remains the origin after a restart without a fix', async () => {
    setFixFailure('denied');
    await (await launchService()).chooseTown(town);

    expect((await launchService()).state.getState().origin).toMatchObject(town);
  });
});
