import type { FastifyInstance } from 'fastify';
import { getToday } from '../../backend/context';
import { createNotFoundError, RefusalError } from '../../backend/http/RefusalError';
import { registerRoute } from '../../backend/http/registerRoute';
import { checkCourseIsOpen, type Course } from '../../domain/courses/course';
import {
  checkRegistration,
  getInitialStatus,
  type Registration,
  type RegistrationRequest,
} from '../../domain/courses/registration';
import { courseRoutes } from '../../domain/courses/routes';
import type { MemoryState } from './memoryState';

export function registerCourseHandlers(server: FastifyInstance, state: MemoryState) {
  const courses = new Map<string, Course>();
  const registrations = new Map<string, Registration>();

  function createRegistration(userId: string, request: RegistrationRequest): void {
    const course = courses.get(request.eventId);
    if (!course) throw new RefusalError({ code: 'course_unknown' }, 404);
    const roster = [...registrations.values()].filter(entry => entry.eventId === course.id);
    const violation = checkRegistration(request, {
      userId,
      course,
      roster,
      now: state.getCurrentTime(),
      today: getToday(state),
    });
    if (violation) throw new RefusalError(violation);

    const status = getInitialStatus(course);
    const waitlistLength = roster.filter(entry => entry.status === 'waitlisted').length;
    const waitlistPosition = status === 'waitlisted' ? waitlistLength + 1 : null;
    if (status === 'registered') course.seatsTaken += 1;
    registrations.set(request.id, { ...request, userId, status, waitlistPosition, course });
  }

  registerRoute(server, courseRoutes.listCourses, () =>
    [...courses.values()]
      .filter(course => !checkCourseIsOpen(course, state.getCurrentTime()))
      .sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
  );

  registerRoute(server, courseRoutes.createRegistration, ({ account, body: request }) => {
    const { requiresSeat, ...body } = request;
    state.writeOnce(account.userId, body, () => createRegistration(account.userId, request));
    const registration = registrations.get(request.id);
    if (!registration) throw createNotFoundError();
    return registration;
  });

  return { courses, registrations };
}
