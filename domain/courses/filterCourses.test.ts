import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCourse } from '../../test/factories/courses';
import { AUGUSTA, offsetNorth } from '../../test/factories/places';
import { filterCourses } from './filterCourses';

const now = new Date('2027-05-01T12:00:00Z');

function getMatchingIds(courses, filter = {}, origin = AUGUSTA) {
  const fullFilter = { type: null, withinDays: null, order: 'date', ...filter };
  return filterCourses(courses, fullFilter, { now, origin }).map(match => match.course.id);
}

const inSevenDays = buildCourse({ id: 'inSevenDays', start: '2027-05-08T12:00:00Z' });
const inEightDays = buildCourse({ id: 'inEightDays', start: '2027-05-09T12:00:00Z' });

test('drops a course that starts now', () => {
  expect(getMatchingIds([buildCourse({ start: now.toISOString() })])).toEqual([]);
});

test('keeps only the chosen type', () => {
  const workshop = buildCourse({ id: 'workshop', type: 'learn_to_hunt' });

  expect(getMatchingIds([inSevenDays, workshop], { type: 'learn_to_hunt' })).toEqual(['workshop']);
});

test('the date range is inclusive', () => {
  expect(getMatchingIds([inSevenDays, inEightDays], { withinDays: 7 })).toEqual(['inSevenDays']);
});

test('without an origin, the distance order falls back to the date', () => {
  const ids = getMatchingIds([inEightDays, inSevenDays], { order: 'distance' }, null);

  expect(ids).toEqual(['inSevenDays', 'inEightDays']);
});

test('the distance order lists the nearest course first', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(300)), distancesKm => {
      const courses = distancesKm.map(distanceKm =>
        buildCourse({ id: String(distanceKm), ...offsetNorth(AUGUSTA, distanceKm) }),
      );
      const expectedIds = distancesKm.toSorted((first, second) => first - second).map(String);
      expect(getMatchingIds(courses, { order: 'distance' })).toEqual(expectedIds);
    }),
  );
});
