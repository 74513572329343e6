import { scienceRoutes } from '../../../../domain/science/routes';
import type { CoreServices } from '../../createCoreServices';
import { createResource } from '../../createResource';

const TAXA_STALE_TIME_MS = 5 * 60_000;

/** Projects, the user's memberships, and the taxa that members search offline. */
export function createProjectServices(core: CoreServices) {
  const projects = createResource(core, {
    name: 'projects',
    medium: 'files',
    route: scienceRoutes.listProjects,
  });
  const taxa = createResource(core, {
    name: 'taxa',
    medium: 'files',
    route: scienceRoutes.listTaxa,
    staleTimeMs: TAXA_STALE_TIME_MS,
  });
  const memberships = createResource(core, {
    name: 'memberships',
    route: scienceRoutes.listMemberships,
  });

  return {
    projects,
    taxa,
    memberships,

    /** Downloads what a member needs to file an observation offline. Never rejects. */
    async prefetchJoinedProjects(): Promise<void> {
      await memberships.prefetch();
      if (!memberships.getData()?.length) return;
      await Promise.all([projects.prefetch(), taxa.prefetch()]);
    },

    async joinProject(projectId: string): Promise<void> {
      const membership = await core.api.call(scienceRoutes.joinProject, { params: { projectId } });
      await memberships.updateData((current = []) => [
        ...current.filter(other => other.projectId !== projectId),
        membership,
      ]);
      await taxa.prefetch();
    },

    async leaveProject(projectId: string): Promise<void> {
      await core.api.call(scienceRoutes.leaveProject, { params: { projectId } });
      await memberships.updateData((current = []) =>
        current.filter(other => other.projectId !== projectId),
      );
    },
  };
}
