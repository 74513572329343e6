import { describeError } from '../../i18n/describeError';
import { Notice } from './Notice';

/** Why an action failed. Draws nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="negative" message={describeError(error)} /> : null;
}
