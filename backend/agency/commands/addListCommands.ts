import { Argument, type Command } from 'commander';
import { formatDateTime } from '../../../domain/format/formatDate';
import { normalizeText } from '../../../domain/text/normalizeText';
import { region } from '../../../region/region';
import type { DataContext } from '../../context';
import { describePlace, loadPlaceRecords } from '../import/places/PlaceRecord';
import { joinLines, type CommandEnvironment } from './CommandEnvironment';

type ListRow = Record<string, string>;

async function listPlaces({ db }: DataContext): Promise<ListRow[]> {
  return (await loadPlaceRecords(db)).map(place => ({
    ID: place.id,
    Type: place.type,
    Place: describePlace(place),
    Code: place.codes.join(' '),
  }));
}

async function listCourses({ db }: DataContext): Promise<ListRow[]> {
  const courses = await db.selectFrom('courses').selectAll().orderBy('start').execute();
  return courses.map(course => ({
    ID: course.id,
    Start: formatDateTime(course.start, region.timeZone),
    Course: `${course.title}, ${course.venueTown}`,
    Seats: course.cancelledAt ? 'canceled' : `${course.seatsTaken} of ${course.capacity} taken`,
  }));
}

async function listPublications({ db }: DataContext): Promise<ListRow[]> {
  const publications = await db.selectFrom('publications').selectAll().orderBy('id').execute();
  return publications.map(({ publishedAt, kind, source, summary }) => ({
    Published: formatDateTime(publishedAt, region.timeZone),
    Kind: kind,
    Source: source,
    Changes: summary,
  }));
}

const listers = { places: listPlaces, courses: listCourses };

function matchesSearch(row: ListRow, searchWords: string[]): boolean {
  const rowText = normalizeText(Object.values(row).join(' '));
  return searchWords.every(word => rowText.includes(normalizeText(word)));
}

function formatTable(rows: ListRow[]): string[] {
  if (!rows[0]) return ['None found.'];
  const headers = Object.keys(rows[0]);
  const lines = [headers, ...rows.map(row => Object.values(row))];
  const widths = headers.map((_, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  return lines.map(cells =>
    cells
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export function addListCommands(
  program: Command,
  { withContext, writeOutput }: CommandEnvironment,
): void {
  program
    .command('list')
    .description('find the id of a place or a course')
    .addArgument(new Argument('<kind>', 'what to list').choices(Object.keys(listers)))
    .argument('[words...]', 'only those with all of these words')
    .action(async (kind: keyof typeof listers, searchWords: string[]) => {
      const rows = await withContext(listers[kind]);
      writeOutput(joinLines(formatTable(rows.filter(row => matchesSearch(row, searchWords)))));
    });

  program
    .command('log')
    .description('show every publication, oldest first')
    .action(async () => writeOutput(joinLines(formatTable(await withContext(listPublications)))));
}
