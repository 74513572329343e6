import type { DataContext } from '../../context';
import {
  buildReport,
  formatLocalTime,
  isInDateSpan,
  toRegionDate,
  type ExportOptions,
  type Report,
} from './report';

/** Each course's registered participants, then its waitlist in order. */
export async function exportRosters(
  { db }: DataContext,
  { dateSpan }: ExportOptions,
): Promise<Report> {
  const entries = await db
    .selectFrom('courseRegistrations as registration')
    .innerJoin('courses', 'courses.id', 'registration.courseId')
    .innerJoin('users', 'users.id', 'registration.userId')
    .selectAll('registration')
    .select(['title', 'start', 'venueName', 'venueTown', 'fullName', 'email', 'phone'])
    .where('registration.status', '!=', 'cancelled')
    .where(isInDateSpan(toRegionDate('courses.start'), dateSpan))
    .orderBy('courses.start')
    .orderBy('courses.id')
    .orderBy('registration.status')
    .orderBy('registration.sequence')
    .execute();

  return buildReport(entries, {
    'Course ID': entry => entry.courseId,
    Course: entry => entry.title,
    Start: entry => formatLocalTime(entry.start),
    Venue: entry => `${entry.venueName}, ${entry.venueTown}`,
    Participant: entry => entry.participantName,
    'Birth Date': entry => entry.participantDob,
    Status: entry => entry.status,
    'Registered By': entry => entry.fullName,
    Email: entry => entry.email,
    Phone: entry => entry.phone,
  });
}
