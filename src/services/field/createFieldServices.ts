import type { CoreServices } from '../createCoreServices';
import type { StoreServices } from '../store/createStoreServices';

export type FieldServices = ReturnType<typeof createFieldServices>;

export function createFieldServices(_core: CoreServices, _store: StoreServices) {
  return { start: () => () => {} };
}
