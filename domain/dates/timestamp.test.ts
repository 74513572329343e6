import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timestampSchema, toCalendarDate, toLocalDateTime, toTimestamp } from './timestamp';

const TIME_ZONE = 'America/New_York';

test('the calendar date changes at midnight in the given time zone', () => {
  expect(toCalendarDate('2028-01-01T04:59:59Z', TIME_ZONE)).toBe('2027-12-31');
  expect(toCalendarDate('2028-01-01T05:00:00Z', TIME_ZONE)).toBe('2028-01-01');
});

test('a local date and time survives conversion to a timestamp and back', () => {
  const anyInstant = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyInstant, instant => {
      const localDateTime = toLocalDateTime(instant, TIME_ZONE);
      expect(toLocalDateTime(toTimestamp(localDateTime, TIME_ZONE), TIME_ZONE)).toEqual(
        localDateTime,
      );
    }),
  );
});

test.each(['2027-05-01T06:00:00', '2027-05-01T06:00:00+23:00', '0000-01-01T00:00:00Z'])(
  'the schema rejects %s',
  text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  },
);
