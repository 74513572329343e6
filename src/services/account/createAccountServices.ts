import type { CoreServices } from '../createCoreServices';
import type { FieldServices } from '../field/createFieldServices';

export type AccountServices = ReturnType<typeof createAccountServices>;

export function createAccountServices(_core: CoreServices, _field: FieldServices) {
  return { start: () => () => {} };
}
