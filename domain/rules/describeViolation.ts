import { createInstance } from 'i18next';
import { formatDate } from '../format/formatDate';
import { ruleMessages } from './ruleMessages';
import type { Violation } from './violation';

const translator = createInstance();
void translator.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: ruleMessages } },
  interpolation: { escapeValue: false },
});
translator.services.formatter?.add('date', (value: string) => formatDate(value));

/** A sentence fit to show. A `{{name, date}}` placeholder formats a calendar date. */
export function describeViolation({ code, values }: Violation): string {
  return translator.t(code, { defaultValue: code, replace: values });
}
