import { addDays, getYear, type CalendarDate } from '../../domain/dates/calendarDate';

/** Replaces `{{today}}` and `{{year}}`, each with an optional offset such as `+14` or `-1`. */
export function renderDateTokens(template: string, today: CalendarDate): string {
  return template.replace(/\{\{(today|year)([+-]\d+)?\}\}/g, (_token, unit, offset = 0) =>
    unit === 'today' ? addDays(today, Number(offset)) : String(getYear(today) + Number(offset)),
  );
}
