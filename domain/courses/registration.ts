import { z } from 'zod';
import { birthDateSchema, checkBirthDate } from '../accounts/birthDate';
import { getNameKey, personNameSchema } from '../accounts/personName';
import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import type { Violation } from '../rules/violation';
import { checkCourseIsOpen, countSeatsLeft, courseSchema, type Course } from './course';

export const MAX_PARTICIPANTS_PER_ACCOUNT = 20;

export const participantSchema = z.object({
  participantName: personNameSchema,
  participantDob: birthDateSchema,
});

export const registrationRequestSchema = participantSchema.extend({
  id: z.uuid(),
  eventId: z.string().min(1).max(200),
  /** When true, a full course refuses the request instead of waitlisting it. */
  requiresSeat: z.boolean().optional(),
});

export const registrationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  eventId: z.string(),
  participantName: z.string(),
  participantDob: calendarDateSchema,
  status: z.enum(['registered', 'waitlisted', 'cancelled']),
  /** 1 for the next to be promoted. Null unless waitlisted. */
  waitlistPosition: z.int().nullable(),
  /** Embedded because the course list omits started and cancelled courses. */
  course: courseSchema,
});

export type Participant = z.output<typeof participantSchema>;
export type RegistrationRequest = z.output<typeof registrationRequestSchema>;
export type Registration = z.infer<typeof registrationSchema>;

/** Twins share a birth date but not a name. */
export function isSameParticipant(first: Participant, second: Participant): boolean {
  return (
    first.participantDob === second.participantDob &&
    getNameKey(first.participantName) === getNameKey(second.participantName)
  );
}

interface RegistrationContext {
  userId: string;
  course: Course;
  /** The course's registered and waitlisted participants, from every account. */
  roster: (Participant & { userId: string })[];
  now: Date;
  today: CalendarDate;
}

export function checkRegistration(
  request: RegistrationRequest,
  { userId, course, roster, now, today }: RegistrationContext,
): Violation | null {
  const violation =
    checkCourseIsOpen(course, now) ??
    checkBirthDate(request.participantDob, today, 'participantDob');
  if (violation) return violation;

  if (roster.some(entry => isSameParticipant(entry, request))) {
    const values = { name: request.participantName };
    return { code: 'course_participant_duplicate', values, field: 'participantName' };
  }
  if (roster.filter(entry => entry.userId === userId).length >= MAX_PARTICIPANTS_PER_ACCOUNT) {
    return { code: 'course_participant_limit', values: { maxCount: MAX_PARTICIPANTS_PER_ACCOUNT } };
  }
  return request.requiresSeat && countSeatsLeft(course) === 0 ? { code: 'course_full' } : null;
}

export function getInitialStatus(course: Course): 'registered' | 'waitlisted' {
  return countSeatsLeft(course) > 0 ? 'registered' : 'waitlisted';
}

/** True while the registration holds a seat or a waitlist position in a course yet to start. */
export function isUpcoming(registration: Registration, now: Date): boolean {
  return registration.status !== 'cancelled' && !checkCourseIsOpen(registration.course, now);
}
