import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { RuleCode } from '../../../domain/rules/violation';

/** For issues whose schema names no rule code. */
function getDefaultRuleCode(issue: z.core.$ZodRawIssue): RuleCode {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return 'field_required';
  return issue.code === 'too_big' && issue.origin === 'string' ? 'field_too_long' : 'field_invalid';
}

/** A form that the domain's schema validates, on submit and then on each change. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getDefaultRuleCode }),
    defaultValues,
  });
}
