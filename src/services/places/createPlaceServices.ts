import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import type { LawServices } from '../laws/createLawServices';
import { createOriginService } from './createOriginService';
import { createPlaceCache } from './createPlaceCache';
import { defaultMapChoices, mapChoicesSchema } from './mapChoices';

export type PlaceServices = ReturnType<typeof createPlaceServices>;

export function createPlaceServices(core: CoreServices, laws: LawServices) {
  const cache = createPlaceCache(core, laws);
  const origin = createOriginService(core);
  const mapChoices = core.persistence.createStore({
    name: 'mapChoices',
    scope: 'device',
    durability: 'bestEffort',
    schema: mapChoicesSchema,
    initialValue: defaultMapChoices,
  });
  return {
    cache,
    origin,
    mapChoices,
    start: () => combineSubscriptions([cache.start(), origin.start()]),

    /** Forgets the chosen town and the map's choices, as account deletion requires. */
    async eraseChoices(): Promise<void> {
      await Promise.all([origin.eraseTown(), mapChoices.update(() => defaultMapChoices)]);
    },
  };
}
