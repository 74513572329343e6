import { lawRoutes } from '../../../domain/laws/routes';
import type { CoreServices } from '../createCoreServices';
import { createResource } from '../createResource';

export type LawServices = ReturnType<typeof createLawServices>;

export function createLawServices(core: CoreServices) {
  const sections = createResource(core, {
    name: 'laws',
    medium: 'files',
    route: lawRoutes.listLaws,
  });
  return { sections, start: () => core.subscribeToSync(sections.prefetch) };
}
