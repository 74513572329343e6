import { randomUUID } from 'node:crypto';
import type { DataContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';
import { listOpenCourses } from '../../backend/modules/courses/queries';
import { createRegistration } from '../../backend/modules/courses/service';
import type { Course } from '../../domain/courses/course';
import { seedAccount } from './seedAccounts';

const GROUP_LEADER_EMAIL = 'group.leader@test.example';
const CLASSMATE_DOB = '2000-01-01';

/** Each entry applies to the soonest course of `files/courses.csv` with that title. */
const enrollments = [
  { title: 'Firearms hunter safety', classmateCount: 20 },
  { title: 'Learn to hunt wild turkey', classmateCount: 11 },
  { title: 'Snowmobile safety', classmateCount: 9 },
  {
    title: 'Boating safety',
    classmateCount: 7,
    residentParticipant: { participantName: 'Test Resident', participantDob: '1985-06-15' },
  },
  {
    title: 'Field to table: butchering a deer',
    classmateCount: 14,
    residentParticipant: { participantName: 'Test Partner', participantDob: '1987-09-03' },
  },
];

/** Bypasses `createRegistration`, whose mails would flood the mail catcher. */
async function insertClassmates(
  { db, getCurrentTime }: DataContext,
  { userId }: Account,
  course: Course,
  classmateCount: number,
): Promise<void> {
  const seatsTaken = Math.min(classmateCount, course.capacity);
  const rows = Array.from({ length: seatsTaken }, (_, index) => ({
    id: randomUUID(),
    userId,
    courseId: course.id,
    participantName: `Test Classmate ${index + 1}`,
    participantDob: CLASSMATE_DOB,
    status: 'registered' as const,
    createdAt: getCurrentTime().toISOString(),
  }));
  await db.insertInto('courseRegistrations').values(rows).execute();
  await db.updateTable('courses').set({ seatsTaken }).where('id', '=', course.id).execute();
}

/** Fills the listed courses that have no seat taken, so that later edits survive a restart. */
export async function seedCourseRegistrations(context: DataContext, resident: Account) {
  const groupLeader = await seedAccount(context, GROUP_LEADER_EMAIL, { fullName: 'Test Leader' });
  const courses = await listOpenCourses(context);

  for (const { title, classmateCount, residentParticipant } of enrollments) {
    const course = courses.find(candidate => candidate.title === title);
    if (!course || course.seatsTaken > 0) continue;

    await insertClassmates(context, groupLeader, course, classmateCount);
    if (residentParticipant) {
      const request = { ...residentParticipant, id: randomUUID(), eventId: course.id };
      await createRegistration(context, resident.userId, request);
    }
  }
}
