import { listTurkeyPermits } from '../../domain/tags/turkeyPermits';
import { useHarvests } from './useHarvests';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** `state` describes the download of the licenses. `excludedTagId` does not count as a used tag. */
export function useTurkeyPermits(excludedTagId?: string) {
  const state = useResource(useServices().store.licenses);
  const otherHarvests = useHarvests().harvests.filter(({ id }) => id !== excludedTagId);
  return { state, permits: listTurkeyPermits(state.data ?? [], otherHarvests, useToday()) };
}
