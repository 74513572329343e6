import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { timestampSchema } from '../dates/timestamp';

export const residencies = ['resident', 'nonresident'] as const;

export type Residency = (typeof residencies)[number];

/** The profile fields are null from sign-up until profile setup saves all of them together. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  email: z.string(),
  fullName: z.string().nullable(),
  dob: calendarDateSchema.nullable(),
  phone: z.string().nullable(),
  street: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  zip: z.string().nullable(),
  residency: z.enum(residencies).nullable(),
  customerId: z.string().nullable(),
  createdAt: timestampSchema,
});

export type User = z.infer<typeof userSchema>;

export type UserWithProfile = User & {
  [Field in Exclude<keyof User, 'customerId'>]: NonNullable<User[Field]>;
};

export function hasProfile(user: User): user is UserWithProfile {
  return user.dob !== null;
}
