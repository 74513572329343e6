import { expect, test } from 'vitest';
import { AUGUSTA } from '../../test/factories/places';
import { toLocalDateTime } from '../dates/timestamp';
import { getDaylight } from './getDaylight';

const TIME_ZONE = 'America/New_York';

test.each([
  ['just after midnight', '2027-06-21T00:05:00-04:00'],
  ['at noon', '2027-06-21T12:00:00-04:00'],
  ['just before midnight', '2027-06-21T23:55:00-04:00'],
])("gives the local day's sunrise and sunset %s", (_name, instant) => {
  const { sunrise, sunset } = getDaylight(AUGUSTA, new Date(instant), TIME_ZONE);

  expect([sunrise, sunset].map(time => toLocalDateTime(time, TIME_ZONE))).toEqual([
    { date: '2027-06-21', time: expect.stringMatching(/^04:5\d$/) },
    { date: '2027-06-21', time: expect.stringMatching(/^20:2\d$/) },
  ]);
});

test('progress is one half at solar noon', () => {
  const { progress } = getDaylight(AUGUSTA, new Date('2027-06-21T12:41:00-04:00'), TIME_ZONE);

  expect(progress).toBeCloseTo(0.5);
});

test('progress is null before sunrise', () => {
  const { progress } = getDaylight(AUGUSTA, new Date('2027-06-21T04:00:00-04:00'), TIME_ZONE);

  expect(progress).toBeNull();
});

test('is null during the polar day', () => {
  const position = { lat: 71.3, lng: -156.8 };

  expect(getDaylight(position, new Date('2027-06-21T20:00:00Z'), 'America/Anchorage')).toBeNull();
});
