import type { z } from 'zod';

/** One API call. The server, the app's client and the OpenAPI document all derive from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** May hold `:name` segments, which `params` describes. */
  path: string;
  summary: string;
  /** The client sends the bearer token on `account` routes only. */
  access: 'public' | 'account';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent for a 204 reply. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts as a caller supplies them. */
export type RouteInput<R extends Route> = { [Part in RequestPart & keyof R]: z.input<R[Part]> };

/** The request parts after parsing, as a handler receives them. */
export type RouteRequest<R extends Route> = { [Part in RequestPart & keyof R]: z.output<R[Part]> };

export type RouteResponse<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : void;
