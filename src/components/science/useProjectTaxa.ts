import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import type { Project } from '../../../domain/science/project';
import { selectProjectTaxa } from '../../../domain/science/taxonSearch';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';

/** `taxa` keeps its identity when the projects are downloaded again unchanged. */
export function useProjectTaxa(project: Project | undefined) {
  const state = useResource(useServices().field.taxa);
  const taxonIds = useShallow((ids: number[]) => ids)(project?.taxonIds ?? []);
  const taxa = useMemo(() => selectProjectTaxa(state.data ?? [], taxonIds), [state.data, taxonIds]);
  return { state, taxa };
}
