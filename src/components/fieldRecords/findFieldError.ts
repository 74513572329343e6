import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';

export function findFieldError(violations: Violation[], field: string): string | undefined {
  const violation = violations.find(candidate => candidate.field === field);
  return violation && describeViolation(violation);
}
