import type { Course } from '../../../domain/courses/course';
import type { Registration } from '../../../domain/courses/registration';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError, RefusalError } from '../../http/RefusalError';

export function listOpenCourses({ db, getCurrentTime }: DataContext): Promise<Course[]> {
  return db
    .selectFrom('courses')
    .selectAll()
    .where('cancelledAt', 'is', null)
    .where('start', '>', getCurrentTime().toISOString())
    .orderBy('start')
    .orderBy('id')
    .execute();
}

/** Every change to a course's registrations takes this row lock first, which serializes them. */
export function lockCourse(transaction: Database, courseId: string): Promise<Course> {
  return transaction
    .selectFrom('courses')
    .selectAll()
    .where('id', '=', courseId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new RefusalError({ code: 'course_unknown' }, 404));
}

export async function adjustSeatsTaken(db: Database, courseId: string, delta: number) {
  await db
    .updateTable('courses')
    .set(builder => ({ seatsTaken: builder('seatsTaken', '+', delta) }))
    .where('id', '=', courseId)
    .execute();
}

export async function setRegistrationStatus(
  db: Database,
  registrationId: string,
  status: Registration['status'],
) {
  await db
    .updateTable('courseRegistrations')
    .set({ status })
    .where('id', '=', registrationId)
    .execute();
}

/** The registered and waitlisted participants, in order of arrival. */
export function listRoster(db: Database, courseId: string) {
  return db
    .selectFrom('courseRegistrations')
    .innerJoin('users', 'users.id', 'courseRegistrations.userId')
    .selectAll('courseRegistrations')
    .select('users.email')
    .where('courseId', '=', courseId)
    .where('status', '!=', 'cancelled')
    .orderBy('sequence')
    .execute();
}

export async function listRegistrations(db: Database, userId: string): Promise<Registration[]> {
  const rows = await db
    .selectFrom('courseRegistrations as registration')
    .innerJoin('courses', 'courses.id', 'registration.courseId')
    .selectAll('courses')
    .select(['registration.id as registrationId', 'participantName', 'participantDob', 'status'])
    .select(builder =>
      builder
        .selectFrom('courseRegistrations as queued')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('queued.courseId', '=', 'registration.courseId')
        .whereRef('queued.sequence', '<=', 'registration.sequence')
        .where('queued.status', '=', 'waitlisted')
        .as('position'),
    )
    .where('userId', '=', userId)
    .orderBy('sequence')
    .execute();

  return rows.map(
    ({ registrationId, participantName, participantDob, status, position, ...course }) => ({
      id: registrationId,
      userId,
      eventId: course.id,
      participantName,
      participantDob,
      status,
      waitlistPosition: status === 'waitlisted' ? position : null,
      course,
    }),
  );
}

export async function getRegistration(db: Database, userId: string, registrationId: string) {
  const registrations = await listRegistrations(db, userId);
  const registration = registrations.find(({ id }) => id === registrationId.toLowerCase());
  if (!registration) throw createNotFoundError();
  return registration;
}
