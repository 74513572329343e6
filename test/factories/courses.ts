import { randomUUID } from 'node:crypto';
import type { DataContext } from '../../backend/context';
import type { Course } from '../../domain/courses/course';
import type { RegistrationRequest } from '../../domain/courses/registration';
import { AUGUSTA } from './places';

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: randomUUID().slice(0, 8),
    type: 'safety_course',
    title: 'Test hunter safety',
    description: 'A course for tests.',
    start: '2099-05-09T13:00:00.000Z',
    placeId: null,
    venueName: 'Test Hall',
    venueTown: 'Augusta',
    ...AUGUSTA,
    capacity: 20,
    seatsTaken: 0,
    cancelledAt: null,
    ...overrides,
  };
}

export async function insertCourse({ db }: DataContext, overrides?: Partial<Course>) {
  const course = buildCourse(overrides);
  await db.insertInto('courses').values(course).execute();
  return course;
}

/** Each request names a different participant, unless `overrides` sets the name. */
export function buildRegistrationRequest(
  course: Course,
  overrides: Partial<RegistrationRequest> = {},
): RegistrationRequest {
  const id = randomUUID();
  return {
    id,
    eventId: course.id,
    participantName: `Test Participant ${id.slice(0, 8)}`,
    participantDob: '2014-03-09',
    ...overrides,
  };
}
