import { z } from 'zod';
import { idParamsSchema } from '../contract/idParams';
import type { Route } from '../contract/route';
import { observationRequestSchema, sentObservationSchema } from './observation';
import { projectIdSchema, projectSchema } from './project';
import { taxonSchema } from './taxon';

const membershipSchema = z.object({ projectId: projectIdSchema });

/** A square JPEG as a data URI. */
const thumbnailSchema = z.object({
  thumbnailUri: z.string().startsWith('data:image/jpeg;base64,'),
});

export const scienceRoutes = {
  listProjects: {
    method: 'GET',
    path: '/projects',
    summary: 'List community science projects, open ones first',
    access: 'public',
    response: z.array(projectSchema),
  },
  listTaxa: {
    method: 'GET',
    path: '/taxa',
    summary: 'List every taxon, by name',
    access: 'public',
    response: z.array(taxonSchema),
  },
  listMemberships: {
    method: 'GET',
    path: '/memberships',
    summary: 'List the projects that the user has joined',
    access: 'account',
    response: z.array(membershipSchema),
  },
  joinProject: {
    method: 'PUT',
    path: '/memberships/:projectId',
    summary: 'Join a project',
    access: 'account',
    params: membershipSchema,
    response: membershipSchema,
  },
  leaveProject: {
    method: 'DELETE',
    path: '/memberships/:projectId',
    summary: 'Leave a project, keeping its observations',
    access: 'account',
    params: membershipSchema,
  },
  createObservation: {
    method: 'POST',
    path: '/observations',
    summary: 'Submit an observation, after uploading its photos',
    access: 'account',
    body: observationRequestSchema,
    response: sentObservationSchema,
  },
  listObservations: {
    method: 'GET',
    path: '/observations',
    summary: "List the user's observations, latest first",
    access: 'account',
    response: z.array(sentObservationSchema),
  },
  uploadPhoto: {
    method: 'PUT',
    path: '/photos/:id',
    summary: 'Upload a JPEG, PNG or WebP photo as the only part of a multipart form',
    access: 'account',
    params: idParamsSchema,
    response: thumbnailSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary: "Get one of the user's photos as image/jpeg",
    access: 'account',
    params: idParamsSchema,
    response: z.string().meta({ format: 'binary' }),
  },
  getThumbnail: {
    method: 'GET',
    path: '/photos/:id/thumbnail',
    summary: "Get the thumbnail of one of the user's photos",
    access: 'account',
    params: idParamsSchema,
    response: thumbnailSchema,
  },
} as const satisfies Record<string, Route>;
