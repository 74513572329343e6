import { hasStarted } from '../../../domain/courses/course';
import type { Registration } from '../../../domain/courses/registration';
import { i18n } from '../../i18n';

const statusStyles = {
  registered: { icon: 'check-circle-outline', tone: 'positive' },
  waitlisted: { icon: 'timer-sand', tone: 'caution' },
  cancelled: { icon: 'close-circle-outline', tone: 'hint' },
  courseCancelled: { icon: 'calendar-remove-outline', tone: 'negative' },
  past: { icon: 'history', tone: 'hint' },
  waitlistClosed: { icon: 'history', tone: 'hint' },
} as const;

function getDisplayStatus({ course, status }: Registration, now: Date): keyof typeof statusStyles {
  if (course.cancelledAt) return 'courseCancelled';
  if (status === 'cancelled' || !hasStarted(course, now)) return status;
  return status === 'registered' ? 'past' : 'waitlistClosed';
}

/** The props of the registration's status badge. */
export function describeRegistrationStatus(registration: Registration, now: Date) {
  const status = getDisplayStatus(registration, now);
  return { ...statusStyles[status], label: i18n.t(`courses.registrations.statuses.${status}`) };
}
