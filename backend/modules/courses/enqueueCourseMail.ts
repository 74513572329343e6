import type { Course } from '../../../domain/courses/course';
import { formatCourseStart } from '../../../domain/courses/formatCourseStart';
import { region } from '../../../region/region';
import type { Database } from '../../db/database';
import { enqueueMail } from '../../mail/enqueueMail';

const CANCELLATION_HINT =
  'If your plans change, cancel under Account, My registrations, so that someone else can go.';

const templates = {
  registered: (name: string) => ({
    subject: 'Registered',
    opening: `${name} has a seat in this course.`,
    closing: CANCELLATION_HINT,
  }),
  waitlisted: (name: string) => ({
    subject: 'Waitlisted',
    opening: `This course is full, so ${name} is on its waitlist.`,
    closing: 'Seats that open up go to the waitlist in order. We will email you if you get one.',
  }),
  promoted: (name: string) => ({
    subject: 'A seat opened up',
    opening: `${name} has moved off the waitlist and now has a seat in this course.`,
    closing: CANCELLATION_HINT,
  }),
  courseChanged: (name: string) => ({
    subject: 'New time or place',
    opening: `The time or place of this course has changed. The registration for ${name} stands.`,
    closing: CANCELLATION_HINT,
  }),
  courseCancelled: (name: string) => ({
    subject: 'Canceled',
    opening: `We are sorry: this course is canceled, and so is the registration for ${name}.`,
    closing: 'You can find other dates under Courses in Pinewater.',
  }),
};

export function enqueueCourseMail(
  db: Database,
  templateName: keyof typeof templates,
  course: Course,
  recipient: { email: string; participantName: string },
): Promise<void> {
  const { subject, opening, closing } = templates[templateName](recipient.participantName);
  const details = [
    course.title,
    formatCourseStart(course, region.timeZone),
    `${course.venueName}, ${course.venueTown}`,
  ].join('\n');
  return enqueueMail(db, {
    to: recipient.email,
    subject: `${subject}: ${course.title}`,
    text: [opening, details, closing].join('\n\n'),
  });
}
