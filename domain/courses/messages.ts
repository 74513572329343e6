export const courseMessages = {
  course_unknown: 'We could not find that course. Choose one from the list.',
  course_started: 'This course has already started.',
  course_cancelled: 'The agency has canceled this course.',
  course_full: 'The last seat was just taken. You can join the waitlist instead.',
  course_participant_duplicate: '{{name}} is already signed up for this course.',
  course_participant_limit:
    'One account can sign up {{maxCount}} people for a course. For a larger group, contact the agency.',
} as const;
