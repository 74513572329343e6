import type { CoreServices } from '../createCoreServices';
import type { LawServices } from '../laws/createLawServices';

export type PlaceServices = ReturnType<typeof createPlaceServices>;

export function createPlaceServices(_core: CoreServices, _laws: LawServices) {
  return { start: () => () => {} };
}
