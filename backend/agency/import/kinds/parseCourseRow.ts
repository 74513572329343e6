import type { CourseType } from '../../../../domain/courses/course';
import { toTimestamp } from '../../../../domain/dates/timestamp';
import { region } from '../../../../region/region';
import type { ImportJob } from '../ImportJob';
import { createSlug } from '../names/matchKey';
import { loadPlaceParser } from '../places/loadPlaceParser';
import { createPositionReader, locationColumns } from '../places/location';
import type { Columns } from '../table/columns';
import type { Row } from '../table/Row';
import { createDateParser, parseTime } from '../values/parseDate';
import { createIntegerParser } from '../values/parseNumber';
import {
  createChoiceParser,
  parseLine,
  parseParagraphs,
  parseProperName,
  parseTown,
} from '../values/parseText';

const { town, latitude, longitude } = locationColumns;

export const courseColumns = {
  code: {
    headers: ['Code', 'Course Code', 'Course ID'],
    fallbackHeaders: ['ID'],
    isRequired: true,
  },
  type: { headers: ['Type', 'Course Type'], fallbackHeaders: ['Kind'], isRequired: true },
  title: {
    headers: ['Title', 'Course Title', 'Course Name'],
    fallbackHeaders: ['Name', 'Course'],
    isRequired: true,
  },
  date: { headers: ['Date', 'Start Date'], fallbackHeaders: ['Start'], isRequired: true },
  capacity: { headers: ['Capacity'], fallbackHeaders: ['Seats'], isRequired: true },
  time: { headers: ['Time', 'Start Time'] },
  description: { headers: ['Description'] },
  place: { headers: ['Place', 'Place ID'] },
  venue: { headers: ['Venue', 'Venue Name'], fallbackHeaders: ['Location'] },
  town,
  latitude,
  longitude,
} satisfies Columns<string>;

export type CourseField = keyof typeof courseColumns;

const parseCapacity = createIntegerParser(1, 10_000);
const parseCourseType = createChoiceParser<CourseType>({
  safety_course: ['safety'],
  learn_to_hunt: ['workshop', 'learn to hunt workshop'],
});

export async function loadCourseRowParser({ db, dateOptions }: ImportJob<CourseField>) {
  const parseDate = createDateParser(dateOptions);
  const parsePlace = await loadPlaceParser(db);
  const readPosition = createPositionReader();

  function readVenue(row: Row<CourseField>) {
    const [place, ...otherPlaces] = row.readOptional('place', parsePlace) ?? [];
    if (otherPlaces.length > 0) {
      throw row.createError('several places have this code; write "Name, Town"', 'place');
    }
    if (place) {
      const { id, name, lat, lng } = place;
      const venueTown = place.town ?? row.readRequired('town', parseTown);
      return { placeId: id, venueName: name, venueTown, lat, lng };
    }
    const venueName = row.readOptional('venue', parseProperName);
    if (!venueName) throw row.createError('one of the two is required', 'place', 'venue');
    const position = readPosition(row);
    if (!position) throw row.createError('a venue needs a position', 'latitude', 'longitude');
    return {
      placeId: null,
      venueName,
      venueTown: row.readRequired('town', parseTown),
      ...position,
    };
  }

  return (row: Row<CourseField>) => {
    const date = row.readRequired('date', parseDate);
    const time = row.readRequired(row.hasColumn('time') ? 'time' : 'date', parseTime);
    return {
      id: createSlug(row.readRequired('code', parseLine)),
      type: row.readRequired('type', parseCourseType),
      title: row.readRequired('title', parseLine),
      description: row.readOptional('description', parseParagraphs) ?? '',
      start: toTimestamp({ date, time }, region.timeZone),
      capacity: row.readRequired('capacity', parseCapacity),
      ...readVenue(row),
    };
  };
}
