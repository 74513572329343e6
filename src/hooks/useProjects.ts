import { useResource } from './useResource';
import { useServices } from './useServices';

/** The projects, and which of them the user has joined. */
export function useProjects() {
  const { field } = useServices();
  const state = useResource(field.projects);
  const memberships = useResource(field.memberships).data ?? [];
  return {
    state,
    findProject: (id: string) => state.data?.find(project => project.id === id),
    hasJoined: (id: string) => memberships.some(({ projectId }) => projectId === id),
  };
}
