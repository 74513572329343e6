import { getTimes } from 'suncalc';
import { toZonedDateTime } from '../dates/timestamp';
import type { Position } from '../geo/position';

const MS_PER_MINUTE = 60_000;

export interface Daylight {
  sunrise: Date;
  sunset: Date;
  durationMinutes: number;
  /** From 0 at sunrise to 1 at sunset. Null while the sun is down. */
  progress: number | null;
}

/** Almanacs round to the nearest minute, whereas formatting truncates. */
function toNearestMinute(instant: Date): number {
  return Math.round(instant.getTime() / MS_PER_MINUTE);
}

/** For the calendar day of `now` in `timeZone`. Null on a day without a sunrise or a sunset. */
export function getDaylight({ lat, lng }: Position, now: Date, timeZone: string): Daylight | null {
  const { sunrise, sunset } = getTimes(now, lat, lng, 0, toZonedDateTime(now, timeZone).offset);
  if (!sunrise || !sunset) return null;
  const sunriseMinute = toNearestMinute(sunrise);
  const sunsetMinute = toNearestMinute(sunset);
  const durationMinutes = sunsetMinute - sunriseMinute;
  const progress = (toNearestMinute(now) - sunriseMinute) / durationMinutes;
  return {
    sunrise: new Date(sunriseMinute * MS_PER_MINUTE),
    sunset: new Date(sunsetMinute * MS_PER_MINUTE),
    durationMinutes,
    progress: progress >= 0 && progress <= 1 ? progress : null,
  };
}
