import { ruleMessages } from './ruleMessages';

export type RuleCode = keyof typeof ruleMessages;

/** What a rule returns when it fails. `values` fill the placeholders of the code's message. */
export interface Violation {
  code: RuleCode;
  values?: Record<string, string | number>;
  /** The form field at fault, when there is one. */
  field?: string;
}

/** Zod schemas carry a rule code as the issue message; other issues have Zod's own wording. */
export function isRuleCode(message: string): message is RuleCode {
  return Object.hasOwn(ruleMessages, message);
}
