import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { jurisdiction } from '../../region/jurisdiction';
import { buildLicense } from '../../test/factories/store';
import {
  buildTag,
  CONWAY_NEW_HAMPSHIRE,
  HUNT_MORNING,
  springPermit,
} from '../../test/factories/tags';
import { addDays } from '../dates/calendarDate';
import { toTimestamp } from '../dates/timestamp';
import { describeViolation } from '../rules/describeViolation';
import { checkTag } from './checkTag';

const permit = buildLicense(springPermit);
const afterSeason = new Date('2028-06-01T12:00:00Z');

function findViolation(tagOverrides = {}, contextOverrides = {}) {
  const context = { permit, usedTagCount: 0, jurisdiction, now: afterSeason, ...contextOverrides };
  return checkTag(buildTag(tagOverrides), context);
}

describe('the permit', () => {
  test.each([
    ['missing', undefined, 'tag_permit_unknown'],
    ['for another species', { ...permit, species: 'bear' }, 'tag_permit_unknown'],
    ['revoked', { ...permit, status: 'revoked' }, 'tag_permit_revoked'],
  ])('is refused when it is %s', (_description, otherPermit, expectedCode) => {
    expect(findViolation({}, { permit: otherPermit })?.code).toBe(expectedCode);
  });

  test('may have expired since the bird was taken', () => {
    expect(findViolation({}, { permit: { ...permit, status: 'expired' } })).toBeNull();
  });
});

describe('the time', () => {
  test.each([
    ['2027-04-30T23:59:00-04:00', 'tag_outside_validity'],
    ['2027-05-01T00:00:00-04:00', undefined],
    ['2027-06-05T23:59:59-04:00', undefined],
    ['2027-06-06T00:00:00-04:00', 'tag_outside_validity'],
  ])('%s gives %s on a permit for May 1 through June 5', (takenAt, expectedCode) => {
    expect(findViolation({ takenAt })?.code).toBe(expectedCode);
  });

  test.each([
    [5 * 60_000, undefined],
    [5 * 60_000 + 1, 'tag_in_future'],
  ])('%i ms ahead of the clock gives %s', (aheadMs, expectedCode) => {
    const now = new Date(Date.parse(HUNT_MORNING) - aheadMs);
    expect(findViolation({}, { now })?.code).toBe(expectedCode);
  });

  test('is valid on a one-day permit exactly when its local date is that day', () => {
    const dates = fc.nat(364).map(dayIndex => addDays('2027-01-01', dayIndex));
    const times = fc.nat(1439).map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
    fc.assert(
      fc.property(dates, times, fc.constantFrom(-1, 0, 1), (date, time, dayOffset) => {
        const permitDate = addDays(date, dayOffset);
        const violation = findViolation(
          { takenAt: toTimestamp({ date, time }, jurisdiction.timeZone) },
          { permit: { ...permit, validFrom: permitDate, validTo: permitDate } },
        );
        expect(violation === null).toBe(dayOffset === 0);
      }),
    );
  });
});

describe('the position', () => {
  test.each([
    ['Vinalhaven', { lat: 44.0481, lng: -68.8317 }],
    ['Berwick', { lat: 43.2659, lng: -70.8645 }],
  ])('%s is inside the state', (_name, position) => {
    expect(findViolation(position)).toBeNull();
  });

  test.each([
    ['Conway, New Hampshire', CONWAY_NEW_HAMPSHIRE],
    ['0, 0', { lat: 0, lng: 0 }],
  ])('%s is outside the state', (_name, position) => {
    expect(findViolation(position)?.code).toBe('tag_outside_state');
  });
});

describe('the harvest limit', () => {
  test('allows the last tag', () => {
    expect(findViolation({}, { usedTagCount: 1 })).toBeNull();
  });

  test.each([
    [1, 'You have reached this permit’s 1-bird limit.'],
    [2, 'You have reached this permit’s 2-bird limit.'],
  ])('of %i refuses one more', (harvestLimit, expectedMessage) => {
    const context = { permit: { ...permit, harvestLimit }, usedTagCount: harvestLimit };
    expect(describeViolation(findViolation({}, context))).toBe(expectedMessage);
  });

  test('does not apply to a permit without one', () => {
    const context = { permit: { ...permit, harvestLimit: null }, usedTagCount: 9 };
    expect(findViolation({}, context)).toBeNull();
  });
});
