import { isInFuture } from '../fieldRecords/isInFuture';
import type { Violation } from '../rules/violation';
import type { ObservationSubmission } from './observation';
import type { Project } from './project';

/** `project` is undefined when no project has the observation's `projectId`. */
export function checkObservation(
  { taxonId, observedAt }: ObservationSubmission,
  project: Pick<Project, 'title' | 'taxonIds' | 'active'> | undefined,
  now: Date,
): Violation | null {
  if (!project?.active) return { code: 'project_closed', field: 'projectId' };
  if (project.taxonIds.length > 0 && !project.taxonIds.includes(taxonId)) {
    const values = { projectTitle: project.title };
    return { code: 'observation_species_not_in_project', values, field: 'taxonId' };
  }
  if (isInFuture(observedAt, now)) return { code: 'observation_in_future', field: 'observedAt' };
  return null;
}
