import { useCurrentError } from '../../hooks/useCurrentError';
import { describeError } from '../../i18n/describeError';
import { Notice } from './Notice';

/** Why an action failed. Draws nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  const currentError = useCurrentError(error);
  return currentError ? <Notice tone="negative" message={describeError(currentError)} /> : null;
}
