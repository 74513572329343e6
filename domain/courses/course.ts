export const courseTypes = ['safety_course', 'learn_to_hunt'] as const;

export type CourseType = (typeof courseTypes)[number];
