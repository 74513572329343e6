import { countSeatsLeft, type Course } from '../../../domain/courses/course';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';

const LOW_SEAT_COUNT = 3;

export function describeSeats(course: Course): { label: string; tone: Tone } {
  const count = countSeatsLeft(course);
  if (count === 0) return { label: i18n.t('courses.full'), tone: 'negative' };
  return {
    label: i18n.t('courses.seatsLeft', { count }),
    tone: count <= LOW_SEAT_COUNT ? 'caution' : 'positive',
  };
}
