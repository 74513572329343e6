import type { CourseType } from '../../../domain/courses/course';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const courseTypeStyles: Record<CourseType, { icon: IconName; tone: Tone }> = {
  safety_course: { icon: 'shield-check-outline', tone: 'water' },
  learn_to_hunt: { icon: 'bow-arrow', tone: 'positive' },
};
