import { checkCourseIsOpen } from '../../../domain/courses/course';
import {
  checkRegistration,
  getInitialStatus,
  type Registration,
  type RegistrationRequest,
} from '../../../domain/courses/registration';
import { getToday, type DataContext } from '../../context';
import { writeOnce } from '../../db/writeOnce';
import { RefusalError } from '../../http/RefusalError';
import { countAttempt } from '../accounts/attemptCounters';
import { getCourseRegistrationLimits } from '../accounts/attemptLimits';
import { lockUser } from '../accounts/queries';
import { enqueueCourseMail } from './enqueueCourseMail';
import { promoteWaitlisted } from './promoteWaitlisted';
import {
  adjustSeatsTaken,
  getRegistration,
  listRoster,
  lockCourse,
  setRegistrationStatus,
} from './queries';

export async function createRegistration(
  context: DataContext,
  userId: string,
  request: RegistrationRequest,
): Promise<Registration> {
  await countAttempt(context, getCourseRegistrationLimits(userId));
  // `requiresSeat` can differ in a retry, if the first attempt took the last seat.
  const { requiresSeat, ...body } = request;
  const { eventId: courseId, ...columns } = body;

  await writeOnce(context.db, { operation: 'createRegistration', userId, body }, async db => {
    // Account deletion locks the user and then the course; the same order prevents a deadlock.
    const { email } = await lockUser(db, userId);
    const course = await lockCourse(db, courseId);
    const violation = checkRegistration(request, {
      userId,
      course,
      roster: await listRoster(db, courseId),
      now: context.getCurrentTime(),
      today: getToday(context),
    });
    if (violation) throw new RefusalError(violation);

    const status = getInitialStatus(course);
    const createdAt = context.getCurrentTime().toISOString();
    await db
      .insertInto('courseRegistrations')
      .values({ ...columns, userId, courseId, status, createdAt })
      .execute();
    if (status === 'registered') await adjustSeatsTaken(db, courseId, 1);
    await enqueueCourseMail(db, status, course, { email, participantName: body.participantName });
  });
  return getRegistration(context.db, userId, request.id);
}

/** Repeating the call changes nothing. */
export function cancelRegistration(
  context: DataContext,
  userId: string,
  registrationId: string,
): Promise<Registration> {
  return context.db.transaction().execute(async db => {
    const { eventId: courseId } = await getRegistration(db, userId, registrationId);
    const course = await lockCourse(db, courseId);
    // The status can have changed while the lock was awaited.
    const registration = await getRegistration(db, userId, registrationId);
    if (registration.status === 'cancelled') return registration;

    const violation = checkCourseIsOpen(course, context.getCurrentTime());
    if (violation) throw new RefusalError(violation);
    await setRegistrationStatus(db, registrationId, 'cancelled');
    if (registration.status === 'registered') await adjustSeatsTaken(db, courseId, -1);
    await promoteWaitlisted({ ...context, db }, courseId);
    return getRegistration(db, userId, registrationId);
  });
}

/** Deletes a user's participants and refills their seats. `context.db` must be a transaction. */
export async function eraseRegistrations(context: DataContext, userId: string): Promise<void> {
  const { db } = context;
  const courses = await db
    .selectFrom('courseRegistrations')
    .select('courseId')
    .distinct()
    .where('userId', '=', userId)
    .orderBy('courseId')
    .execute();

  for (const { courseId } of courses) {
    await lockCourse(db, courseId);
    const erasedRows = await db
      .deleteFrom('courseRegistrations')
      .where('userId', '=', userId)
      .where('courseId', '=', courseId)
      .returning('status')
      .execute();
    const freedSeatCount = erasedRows.filter(row => row.status === 'registered').length;
    await adjustSeatsTaken(db, courseId, -freedSeatCount);
    await promoteWaitlisted(context, courseId);
  }
}
