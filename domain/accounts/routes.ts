import { z } from 'zod';
import { idParamsSchema } from '../contract/idParams';
import type { Route } from '../contract/route';
import {
  accountDeletionSchema,
  loginSchema,
  passwordResetSchema,
  resetCodeRequestSchema,
  signUpSchema,
} from './credentials';
import { customerClaimSchema, linkConfirmationSchema } from './customerLink';
import { profileSchema } from './profile';
import { userSchema } from './user';

const sessionGrantSchema = z.object({ token: z.string(), user: userSchema });

export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    access: 'public',
    body: signUpSchema,
    response: sessionGrantSchema,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginSchema,
    response: sessionGrantSchema,
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the bearer token',
    access: 'account',
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/password-reset/code',
    summary: 'Email a password reset code, if the address has an account',
    access: 'public',
    body: resetCodeRequestSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with a reset code, revoke every session and sign in',
    access: 'public',
    body: passwordResetSchema,
    response: sessionGrantSchema,
  },
  getUser: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'account',
    response: userSchema,
  },
  updateProfile: {
    method: 'PUT',
    path: '/me',
    summary: 'Replace the profile',
    access: 'account',
    body: profileSchema,
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Delete the account, keeping the agency's customer record",
    access: 'account',
    body: accountDeletionSchema,
  },
  getDeletionStatus: {
    method: 'GET',
    path: '/account-deletions/:id',
    summary: 'Tell whether the deletion request with this id was carried out',
    access: 'public',
    params: idParamsSchema,
    response: z.object({ isDeleted: z.boolean() }),
  },
  requestLinkCode: {
    method: 'POST',
    path: '/me/customer-link/code',
    summary: 'Email a link code to the address on a customer record',
    access: 'account',
    body: customerClaimSchema,
    response: z.object({ maskedEmail: z.string() }),
  },
  linkCustomer: {
    method: 'POST',
    path: '/me/customer-link',
    summary: 'Link the customer record that the code was issued for',
    access: 'account',
    body: linkConfirmationSchema,
    response: userSchema,
  },
} as const satisfies Record<string, Route>;
