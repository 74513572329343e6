import type { CoreServices } from '../createCoreServices';
import type { PlaceServices } from '../places/createPlaceServices';

export type SavedWaterServices = ReturnType<typeof createSavedWaterServices>;

export function createSavedWaterServices(_core: CoreServices, _places: PlaceServices) {
  return { start: () => () => {} };
}
