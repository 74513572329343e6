import { v4 as generateUuid } from 'uuid';
import type { Registration, RegistrationRequest } from '../../../domain/courses/registration';
import { courseRoutes } from '../../../domain/courses/routes';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import { createResource } from '../createResource';

export function createCourseServices(core: CoreServices) {
  const { api, session } = core;
  const schedule = createResource(core, { name: 'courses', route: courseRoutes.listCourses });
  const registrations = createResource(core, {
    name: 'courseRegistrations',
    route: courseRoutes.listRegistrations,
  });
  const unconfirmedIdsByRequest = new Map<string, string>();

  /** Caches the reply. Any outcome can mean changed seats and positions, so both lists reload. */
  async function applyWrite(write: Promise<Registration>): Promise<Registration> {
    try {
      const registration = await write;
      await registrations.updateData((cached = []) => [
        ...cached.filter(({ id }) => id !== registration.id),
        registration,
      ]);
      return registration;
    } finally {
      void schedule.refresh();
      void registrations.refresh();
    }
  }

  return {
    /** The courses that were open when the list was downloaded. */
    schedule,
    registrations,

    /** A retry of the same request reuses its id, so a lost reply cannot register twice. */
    async registerParticipant(request: Omit<RegistrationRequest, 'id'>): Promise<Registration> {
      const { eventId, participantName, participantDob } = request;
      const userId = session.state.getState().user?.id;
      const requestKey = JSON.stringify([userId, eventId, participantName, participantDob]);
      const id = unconfirmedIdsByRequest.get(requestKey) ?? generateUuid();
      unconfirmedIdsByRequest.set(requestKey, id);

      const body = { ...request, id };
      const registration = await applyWrite(api.call(courseRoutes.createRegistration, { body }));
      unconfirmedIdsByRequest.delete(requestKey);
      return registration;
    },

    cancelRegistration(id: string): Promise<Registration> {
      // Registering again must not replay the id of a cancelled registration.
      unconfirmedIdsByRequest.clear();
      return applyWrite(api.call(courseRoutes.cancelRegistration, { params: { id } }));
    },

    start: () =>
      combineSubscriptions([
        core.subscribeToSync(schedule.prefetch),
        core.subscribeToSync(registrations.prefetch),
      ]),
  };
}
