import type { Course } from '../../../../domain/courses/course';
import { cancelCourse } from '../../../modules/courses/cancelCourse';
import { enqueueCourseMail } from '../../../modules/courses/enqueueCourseMail';
import { promoteWaitlisted } from '../../../modules/courses/promoteWaitlisted';
import { listRoster } from '../../../modules/courses/queries';
import { AgencyError } from '../../AgencyError';
import { formatCount } from '../../formatCount';
import { upsertRecords } from '../bulkQueries';
import { compareRecords } from '../compareRecords';
import type { Importer, ImportJob } from '../ImportJob';
import { parseUniqueRows, SkippedRow } from '../parseRows';
import { courseColumns, loadCourseRowParser, type CourseField } from './parseCourseRow';

function describeCourse({ title, id }: Course): string {
  return `${title} (${id})`;
}

/** Emails cannot be taken back, so a row that is merely missing never cancels people's seats. */
function assertNoParticipants(removedCourses: Course[]): void {
  const bookedCourses = removedCourses.filter(course => course.seatsTaken > 0);
  if (bookedCourses.length === 0) return;
  throw new AgencyError(
    'The file lacks courses that have participants. Restore the rows, or use cancel-course first.',
    bookedCourses.map(describeCourse),
  );
}

async function updateParticipants(job: ImportJob, stored: Course, course: Course): Promise<void> {
  const hasNewTimeOrVenue =
    course.start !== stored.start ||
    course.venueName !== stored.venueName ||
    course.venueTown !== stored.venueTown;
  const recipients = hasNewTimeOrVenue ? await listRoster(job.db, course.id) : [];
  for (const recipient of recipients) {
    await enqueueCourseMail(job.db, 'courseChanged', course, recipient);
  }
  if (recipients.length > 0) {
    job.summary.notes.push(
      `${describeCourse(course)}: the change is emailed to ${formatCount(recipients.length, 'participant')}.`,
    );
  }

  const promotedCount = await promoteWaitlisted(job, course.id);
  if (promotedCount > 0) {
    job.summary.notes.push(
      `${describeCourse(course)}: the waitlist gets ${formatCount(promotedCount, 'seat')}.`,
    );
  }
}

export const courseImporter: Importer<CourseField> = {
  columns: courseColumns,

  async importTable(job) {
    const { db } = job;
    const now = job.getCurrentTime().toISOString();
    const parseCourseRow = await loadCourseRowParser(job);
    // Locked, so that no seat is taken between the capacity check and the commit.
    const storedRecords = await db
      .selectFrom('courses')
      .selectAll()
      .orderBy('id')
      .forUpdate()
      .execute();
    const storedById = new Map(storedRecords.map(course => [course.id, course]));

    const fileRecords = parseUniqueRows<CourseField, Course>(job, 'code', row => {
      const course = parseCourseRow(row);
      const { seatsTaken = 0, cancelledAt = null } = storedById.get(course.id) ?? {};
      if (cancelledAt) return new SkippedRow('canceled; a new session needs a new code');
      if (course.capacity < seatsTaken) {
        throw row.createError(`${seatsTaken} seats are already taken`, 'capacity');
      }
      return { ...course, seatsTaken, cancelledAt };
    });

    const { recordsToSave, idsToRemove } = compareRecords(job, {
      noun: 'course',
      describeRecord: describeCourse,
      fileRecords,
      storedRecords,
      isRemovable: course => course.start > now && !course.cancelledAt,
    });
    assertNoParticipants(idsToRemove.flatMap(id => storedById.get(id) ?? []));
    await upsertRecords(db, 'courses', 'id', recordsToSave);
    for (const course of recordsToSave) {
      const stored = storedById.get(course.id);
      if (stored && course.start > now) await updateParticipants(job, stored, course);
    }
    for (const courseId of idsToRemove) await cancelCourse(job, courseId);
  },
};
