import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import type { ErrorResponse } from '../../domain/contract/errorResponse';
import { describeViolation } from '../../domain/rules/describeViolation';
import { isRuleCode } from '../../domain/rules/violation';
import { isTransientDatabaseError } from './isTransientDatabaseError';
import { RefusalError } from './RefusalError';

const MAX_REPORTED_ISSUES = 20;

function describeSchemaIssues(issues: FastifySchemaValidationError[]): ErrorResponse {
  const fields: Record<string, string> = {};
  const reasons = new Set<string>();
  for (const { instancePath, message = '' } of issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = instancePath.slice(1).replaceAll('/', '.') || 'request';
    const fieldMessage = isRuleCode(message) ? describeViolation({ code: message }) : message;
    fields[field] ??= fieldMessage;
    reasons.add(isRuleCode(message) ? fieldMessage : `${field}: ${message}.`);
  }
  return { code: 'request_invalid', message: [...reasons].join(' '), fields };
}

function convertToRefusal(error: FastifyError): RefusalError {
  if (isTransientDatabaseError(error))
    return new RefusalError({ code: 'service_unavailable' }, 503);
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new RefusalError({ code: 'request_too_large' }, statusCode);
  if (statusCode === 429) return new RefusalError({ code: 'rate_limited' }, statusCode);
  if (statusCode >= 500) return new RefusalError({ code: 'internal_error' }, 500);
  return new RefusalError({ code: 'request_invalid', values: { reason: message } }, statusCode);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error.validation) return reply.code(400).send(describeSchemaIssues(error.validation));
  const refusal = error instanceof RefusalError ? error : convertToRefusal(error);
  if (refusal.statusCode >= 500) request.log.error({ err: error }, 'request failed');
  return reply.code(refusal.statusCode).send(refusal.response);
}
