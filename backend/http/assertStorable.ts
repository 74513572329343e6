import { RefusalError } from './RefusalError';

const MAX_DEPTH = 8;

/** PostgreSQL cannot store NUL, and its JSON types reject unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Refuses parsed request data that is nested too deeply or holds text that cannot be stored. */
export function assertStorable(value: unknown, depth = 0): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new RefusalError({ code: 'text_unsupported' }, 400);
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_DEPTH) {
    throw new RefusalError({ code: 'request_too_deep', values: { maxDepth: MAX_DEPTH } }, 400);
  }
  for (const child of Object.values(value)) assertStorable(child, depth + 1);
}
