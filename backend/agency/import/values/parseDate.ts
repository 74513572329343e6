import { DateTime } from 'luxon';
import {
  addDays,
  calendarDateSchema,
  getYear,
  type CalendarDate,
} from '../../../../domain/dates/calendarDate';
import { region } from '../../../../region/region';
import { parseLine } from './parseText';
import { ValueError, type ValueParser } from './ValueError';

export const dateOrders = ['mdy', 'dmy'] as const;

export interface DateOptions {
  today: CalendarDate;
  /** When unset, 4/5/27 and 4-5-27 are month first, as in the US, and 4.5.27 is ambiguous. */
  dateOrder?: (typeof dateOrders)[number];
}

const EXCEL_EPOCH = '1899-12-30';
const MAX_YEARS_AHEAD = 20;
const MAX_AGE_YEARS = 110;

const TIME_SUFFIX_PATTERN = /(?:^|,? |T)(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)?)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const NAMED_MONTH_FORMATS = ['MMM d yyyy', 'MMMM d yyyy', 'd MMM yyyy', 'd MMMM yyyy'];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H:mm:ss.u', 'h:mma', 'h:mm:ssa', 'ha'];

/** Rewrites an instant with an offset as the region's local time. Midnight stands for a date. */
function removeUtcOffset(text: string): string {
  if (!/^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-][\d:]+)$/i.test(text)) return text;
  const instant = DateTime.fromISO(text.replace(' ', 'T'), { setZone: true });
  if (instant.toFormat('HH:mm:ss') === '00:00:00') return text.slice(0, 10);
  return instant.setZone(region.timeZone).toFormat('yyyy-MM-dd HH:mm');
}

function buildDate(year: number, month: number, day: number): CalendarDate {
  const date = [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
  if (!calendarDateSchema.safeParse(date).success) {
    throw new ValueError('is not a date, such as 2027-04-05 or 4/5/2027');
  }
  return date;
}

function inferDateOrder(first: number, second: number, separator: string | undefined) {
  if (separator === '.') {
    if (first <= 12 && second <= 12 && first !== second) {
      throw new ValueError('could have the day or the month first; add --date-order dmy or mdy');
    }
    return first > 12 ? 'dmy' : 'mdy';
  }
  if (first > 12 && first <= 31 && second <= 12) {
    throw new ValueError('has the day first; if the whole file does, add --date-order dmy');
  }
  return 'mdy';
}

function parseDate(
  text: string,
  dateOrder: DateOptions['dateOrder'],
  expandYear: (twoDigitYear: number) => number,
): CalendarDate {
  const isExcelSerial = /^\d{5}([.,]\d+)?$/.test(text);
  if (isExcelSerial) return addDays(EXCEL_EPOCH, parseInt(text, 10));

  const dateText = removeUtcOffset(parseLine(text))
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
  const yearFirst =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(dateText) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(dateText);
  if (yearFirst) return buildDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const withFullYear = dateText.replace(/\b\d\d$/, year => String(expandYear(Number(year))));
  const yearLast = /^(\d\d?)([-/.])(\d\d?)\2(\d{4})$/.exec(withFullYear);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    const isDayFirst = (dateOrder ?? inferDateOrder(first, second, yearLast[2])) === 'dmy';
    return isDayFirst ? buildDate(year, second, first) : buildDate(year, first, second);
  }

  const words = withFullYear
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[-/., ]+/g, ' ');
  const dateTime = parseFirstFormat(words, NAMED_MONTH_FORMATS);
  return buildDate(dateTime.year, dateTime.month, dateTime.day);
}

function parseFirstFormat(text: string, formats: string[]): DateTime {
  const attempts = formats.map(format =>
    DateTime.fromFormat(text, format, { locale: 'en-US', zone: 'utc' }),
  );
  return attempts.find(attempt => attempt.isValid) ?? DateTime.invalid('no format matches');
}

export function createDateParser({ today, dateOrder }: DateOptions): ValueParser<CalendarDate> {
  const lastYear = getYear(today) + MAX_YEARS_AHEAD;
  return text => parseDate(text, dateOrder, year => year + (2000 + year > lastYear ? 1900 : 2000));
}

export function createBirthDateParser(options: DateOptions): ValueParser<CalendarDate> {
  const currentYear = getYear(options.today);
  function expandYear(year: number): number {
    if (2000 + year > currentYear) return 1900 + year;
    if (1900 + year < currentYear - MAX_AGE_YEARS) return 2000 + year;
    throw new ValueError(`could be in ${1900 + year} or ${2000 + year}; write the year in full`);
  }
  return text => {
    const date = parseDate(text, options.dateOrder, expandYear);
    if (date > options.today) throw new ValueError('is in the future');
    return date;
  };
}

/** `HH:mm`, from a time, an Excel fraction of a day, or a date that ends with a time. */
export function parseTime(text: string): string {
  if (/^0[.,]\d+$/.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * 24 * 60);
    return DateTime.fromSeconds(minutes * 60, { zone: 'utc' }).toFormat('HH:mm');
  }
  const localText = removeUtcOffset(parseLine(text));
  const timeText = (TIME_SUFFIX_PATTERN.exec(localText)?.[1] ?? localText)
    .replace(/^noon$/i, '12pm')
    .replace(/ ?([ap])\.?m\.?$/i, '$1m');
  if (/^[1-7]:\d\d(:\d\d)?$/.test(timeText)) {
    throw new ValueError('could be in the morning or the evening; add AM or PM');
  }
  const time = parseFirstFormat(timeText, TIME_FORMATS);
  if (!time.isValid) throw new ValueError('has no time of day, such as 9:00 AM or 18:30');
  return time.toFormat('HH:mm');
}
