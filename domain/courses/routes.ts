import { z } from 'zod';
import { idParamsSchema } from '../contract/idParams';
import type { Route } from '../contract/route';
import { courseSchema } from './course';
import { registrationRequestSchema, registrationSchema } from './registration';

export const courseRoutes = {
  listCourses: {
    method: 'GET',
    path: '/courses',
    summary: 'List the courses that are open for registration, soonest first',
    access: 'public',
    response: z.array(courseSchema),
  },
  listRegistrations: {
    method: 'GET',
    path: '/registrations',
    summary: "List the user's course registrations",
    access: 'account',
    response: z.array(registrationSchema),
  },
  createRegistration: {
    method: 'POST',
    path: '/registrations',
    summary: 'Register a participant, or waitlist them when the course is full',
    access: 'account',
    body: registrationRequestSchema,
    response: registrationSchema,
  },
  cancelRegistration: {
    method: 'DELETE',
    path: '/registrations/:id',
    summary: 'Cancel a registration and give its seat to the first on the waitlist',
    access: 'account',
    params: idParamsSchema,
    response: registrationSchema,
  },
} as const satisfies Record<string, Route>;
