import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../backend/http/registerRoute';
import { sortLawSections } from '../../backend/modules/laws/sortLawSections';
import { registerPlaceListRoute } from '../../backend/modules/places/routes';
import { buildPlaceSnapshot } from '../../backend/modules/places/snapshot';
import type { LawSection } from '../../domain/laws/lawSection';
import { lawRoutes } from '../../domain/laws/routes';
import type { Place } from '../../domain/places/place';
import type { MemoryState } from './memoryState';

export function registerPlaceHandlers(server: FastifyInstance, state: MemoryState) {
  const places = new Map<string, Place>();
  const lawSections = new Map<string, LawSection>();

  registerRoute(server, lawRoutes.listLaws, () => sortLawSections([...lawSections.values()]));
  registerPlaceListRoute(server, state, () =>
    buildPlaceSnapshot({
      places: [...places.values()],
      lawPlaceIds: [...lawSections.values()].flatMap(section => section.placeIds),
    }),
  );

  return { places, lawSections };
}
