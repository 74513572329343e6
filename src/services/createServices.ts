import { systemRoutes } from '../../domain/system/routes';
import type { Device, Unsubscribe } from '../device/Device';
import { createAccountServices } from './account/createAccountServices';
import { combineSubscriptions } from './combineSubscriptions';
import { createCourseServices } from './courses/createCourseServices';
import { createCoreServices } from './createCoreServices';
import { createResource } from './createResource';
import { createFieldServices } from './field/createFieldServices';
import { createLawServices } from './laws/createLawServices';
import { createPlaceServices } from './places/createPlaceServices';
import { createSavedWaterServices } from './savedWaters/createSavedWaterServices';
import { createStoreServices } from './store/createStoreServices';
import { createVehicleServices } from './vehicles/createVehicleServices';

const AGENCY_CONFIG_STALE_TIME_MS = 3_600_000;

export type Services = ReturnType<typeof createServices>;

/** The app without its screens. */
export function createServices(device: Device) {
  const core = createCoreServices(device);
  const agencyConfig = createResource(core, {
    name: 'agencyConfig',
    route: systemRoutes.getConfig,
    staleTimeMs: AGENCY_CONFIG_STALE_TIME_MS,
  });
  const laws = createLawServices(core);
  const places = createPlaceServices(core, laws);
  const savedWaters = createSavedWaterServices(core, places);
  const vehicles = createVehicleServices(core);
  const store = createStoreServices(core, vehicles);
  const field = createFieldServices(core, store);
  const courses = createCourseServices(core);
  const account = createAccountServices(core, { field, places, savedWaters });
  const features = { laws, places, savedWaters, vehicles, store, field, courses, account };

  async function start(): Promise<Unsubscribe> {
    const stop = combineSubscriptions([
      await core.start(),
      core.subscribeToSync(agencyConfig.prefetch),
      ...Object.values(features).map(feature => feature.start()),
    ]);
    void core.triggerSync();
    return stop;
  }

  return { ...core, ...features, agencyConfig, start };
}
