import type { z } from 'zod';
import { isRuleCode, type RuleCode, type Violation } from '../../../../domain/rules/violation';

/** `body` is null exactly when `violations` is not empty. */
export interface DraftValidation<Body> {
  body: Body | null;
  violations: Violation[];
}

interface ValidationRules<Body> {
  schema: z.ZodType<Body>;
  missingPositionCode: RuleCode;
  /** Runs only on a body that satisfies `schema`. */
  checkBody(body: Body): Violation | null;
}

/** Runs the server's schema and rules on a draft's values, naming each form field at fault. */
export function validateDraft<Body>(
  values: Record<string, unknown>,
  { schema, missingPositionCode, checkBody }: ValidationRules<Body>,
): DraftValidation<Body> {
  const result = schema.safeParse(values);
  if (result.success) {
    const violation = checkBody(result.data);
    return violation
      ? { body: null, violations: [violation] }
      : { body: result.data, violations: [] };
  }
  const violations = result.error.issues.map(({ path, message }): Violation => {
    const field = String(path[0]);
    if (field === 'lat' || field === 'lng') return { code: missingPositionCode, field: 'position' };
    return { code: isRuleCode(message) ? message : 'field_invalid', field };
  });
  return { body: null, violations };
}
