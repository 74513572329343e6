import { randomUUID } from 'node:crypto';
import { licenseRoutes } from '../../domain/licenses/routes';
import type { Device } from '../../src/device/Device';
import { createCoreServices } from '../../src/services/createCoreServices';
import { createResource } from '../../src/services/createResource';
import { createFieldServices } from '../../src/services/field/createFieldServices';
import { AUGUSTA } from '../factories/places';
import { buildImage, buildProject, loon } from '../factories/science';
import { HUNT_MORNING } from '../factories/tags';
import { createFakeDevice } from './createFakeDevice';

const GPS_POSITION = { ...AUGUSTA, accuracyMeters: 8 };

/** Keeps files by absolute path, under a directory that an app update moves. */
function createFakePhotos() {
  let directory = '/container-1/';
  const files = new Map<string, Buffer>();
  const listFileNames = () => [...files.keys()].map(path => path.slice(directory.length));
  return {
    listFileNames,
    async pick() {
      const fileName = `${randomUUID()}.jpg`;
      files.set(directory + fileName, await buildImage().jpeg().toBuffer());
      return [fileName];
    },
    getUri: async fileName => (files.has(directory + fileName) ? directory + fileName : null),
    async getUploadPart(fileName) {
      const bytes = files.get(directory + fileName);
      return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
    },
    remove: async fileName => void files.delete(directory + fileName),
    moveDirectory(newDirectory: string) {
      for (const fileName of listFileNames()) {
        files.set(newDirectory + fileName, files.get(directory + fileName));
        files.delete(directory + fileName);
      }
      directory = newDirectory;
    },
  };
}

/** Once `signal` aborts, calls to `adapter` have no effect and never settle, as in a dead process. */
function bindToProcess(adapter: object, signal: AbortSignal) {
  return new Proxy(adapter, {
    get:
      (target, method) =>
      (...args) =>
        signal.aborted ? new Promise(() => {}) : target[method](...args),
  });
}

async function launchProcess(device: Device) {
  const lifetime = new AbortController();
  const adapters = ['http', 'storage', 'files', 'secrets', 'photos', 'notifications'].map(name => [
    name,
    bindToProcess(device[name], lifetime.signal),
  ]);
  const core = createCoreServices({ ...device, ...Object.fromEntries(adapters) });
  const licenses = createResource(core, { name: 'licenses', route: licenseRoutes.listLicenses });
  const field = createFieldServices(core, { licenses });
  lifetime.signal.addEventListener('abort', await core.start());
  lifetime.signal.addEventListener('abort', field.start());
  void core.triggerSync();
  return { session: core.session, licenses, field, kill: () => lifetime.abort() };
}

/** The field services on a fake phone whose process can be killed at any point. */
export async function createFieldPhone(apiUrl: string, deviceOverrides: Partial<Device> = {}) {
  const device = createFakeDevice(apiUrl, {
    getCurrentTime: () => new Date(HUNT_MORNING),
    photos: createFakePhotos(),
    ...deviceOverrides,
  });
  let isNetworkUp = true;
  device.http.interceptors.request.use(request => {
    if (!isNetworkUp) throw new Error('The fake phone is offline');
    return request;
  });

  async function submitDraft(service, draftId: string) {
    const draft = service.drafts.findDraft(draftId);
    const { body, violations } = service.validateDraft(draft);
    if (body) await service.submitDraft(draft, body);
    return { id: draftId, body, violations };
  }

  const phone = {
    device,
    ...(await launchProcess(device)),

    async restart() {
      phone.kill();
      Object.assign(phone, await launchProcess(device));
    },

    setOnline(isOnline: boolean) {
      isNetworkUp = isOnline;
      device.setOnline(isOnline);
    },

    /** Resolves once every item that is not backing off has had an attempt. */
    waitUntilIdle: () => phone.field.sender.sendDueItems(),

    async submitTag({ correctedId = null, ...changes }) {
      const { tagging } = phone.field;
      const { id } = tagging.openDraft(correctedId);
      await tagging.drafts.updateDraft(id, {
        sexAge: 'female',
        position: GPS_POSITION,
        ...changes,
      });
      return submitDraft(tagging, id);
    },

    async submitObservation({ correctedId = null, photoCount = 0, ...changes } = {}) {
      const { observing } = phone.field;
      const { id } = observing.openDraft(buildProject().id, correctedId);
      await observing.drafts.updateDraft(id, { taxon: loon, position: GPS_POSITION, ...changes });
      for (let index = 0; index < photoCount; index += 1) await observing.addPhotos(id, 'camera');
      return submitDraft(observing, id);
    },
  };
  return phone;
}
