import type { FieldError } from 'react-hook-form';
import { describeViolation } from '../../../domain/rules/describeViolation';
import { isRuleCode } from '../../../domain/rules/violation';

/** A schema reports a rule code; the server reports a finished sentence. */
export function describeFieldError(error: FieldError | undefined): string | undefined {
  const message = error?.message;
  return message && isRuleCode(message) ? describeViolation({ code: message }) : message;
}
