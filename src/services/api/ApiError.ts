import type { ErrorResponse } from '../../../domain/contract/errorResponse';

/**
 * Failures by remedy:
 * - `unreachable`, `timeout`, `unavailable` (408, 429, 5xx) and `malformed`: try again later.
 * - `unauthorized`: sign in again.
 * - `refused`: the server's well-formed, final answer.
 * - `superseded`: another user became active, so the reply was discarded.
 */
export type ApiFailure =
  | 'unreachable'
  | 'timeout'
  | 'unavailable'
  | 'malformed'
  | 'unauthorized'
  | 'refused'
  | 'superseded';

export class ApiError extends Error {
  readonly failure: ApiFailure;
  /** The server's error body, when it sent a well-formed one. */
  readonly response: ErrorResponse | undefined;

  constructor(failure: ApiFailure, response?: ErrorResponse) {
    super(response?.message ?? `API call failed: ${failure}`);
    this.failure = failure;
    this.response = response;
  }
}
