import type { ErrorResponse } from '../../domain/contract/errorResponse';
import { describeViolation } from '../../domain/rules/describeViolation';
import type { Violation } from '../../domain/rules/violation';

/** Thrown by a service to refuse a request. The error handler sends `response`. */
export class RefusalError extends Error {
  readonly statusCode: number;
  readonly response: ErrorResponse;

  constructor(violation: Violation, statusCode = 422) {
    super(describeViolation(violation));
    this.statusCode = statusCode;
    this.response = {
      code: violation.code,
      message: this.message,
      fields: violation.field ? { [violation.field]: this.message } : undefined,
    };
  }
}

/** Also used for another user's record, so that its existence stays hidden. */
export function createNotFoundError(): RefusalError {
  return new RefusalError({ code: 'not_found' }, 404);
}
