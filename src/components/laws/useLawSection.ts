import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { usePlaceMatches } from '../place/usePlaceMatches';

/** A section and its places, with the resources that they come from. */
export function useLawSection(sectionId: string) {
  const laws = useResource(useServices().laws.sections);
  const section = laws.data?.find(({ id }) => id === sectionId);
  return { laws, section, ...usePlaceMatches(section?.placeIds ?? []) };
}
